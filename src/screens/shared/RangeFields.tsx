import { View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { Text } from '../../components/basics/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useAppStore';
import { RADIUS, SPACE } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';
import type { DateRange } from '../../types/model';

interface Props {
  range: DateRange;
  error: string | undefined;
  onChange(range: DateRange): void;
}

const ENDS = [
  { end: 'start', label: 'From' },
  { end: 'end', label: 'To' },
] as const;

/** Neither picker limits the other, so the two dates can be changed in any order. */
export function RangeFields({ range, error, onChange }: Props) {
  const styles = useStyles();
  const { DateTimeInput } = useServices();
  useAnnouncement(error);
  return (
    <>
      <View style={styles.tiles}>
        {ENDS.map(({ end, label }) => (
          <View key={end} style={styles.tile}>
            <Caption aria-hidden>{label}</Caption>
            <DateTimeInput
              mode="date"
              label={label}
              value={range[end]}
              onChange={(date) => onChange({ ...range, [end]: date })}
            />
          </View>
        ))}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="label" tone="danger">
          {error}
        </Text>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 150,
    alignItems: 'flex-start',
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.well,
  },
}));
