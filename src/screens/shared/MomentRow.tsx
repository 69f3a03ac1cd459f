import { View } from 'react-native';
import { FieldRow } from '../../components/layout/Row';
import { useServices } from '../../hooks/useAppStore';
import { RADIUS, SIZE, SPACE } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';
import type { DateTimeInputProps } from '../../types/services';

interface Props extends DateTimeInputProps {
  title: string;
}

/** A row whose control is the system's date or time picker. */
export function MomentRow({ title, ...input }: Props) {
  const styles = useStyles();
  const { DateTimeInput } = useServices();
  return (
    <FieldRow icon={input.mode === 'time' ? 'time' : 'calendar'} hue="accent" title={title}>
      <View style={styles.well}>
        <DateTimeInput {...input} />
      </View>
    </FieldRow>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  well: {
    minHeight: SIZE.touch,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.well,
  },
}));
