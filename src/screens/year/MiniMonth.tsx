import Svg, { Path } from 'react-native-svg';
import { Text } from '../../components/basics/Text';
import { Tappable } from '../../components/controls/Tappable';
import { daysOfMonth, monthOf } from '../../core/dates';
import { isMonthKnown } from '../../core/day';
import { countStatuses } from '../../core/entries';
import { leadingBlanks } from '../../core/monthGrid';
import { counted, formatMonth, monthName } from '../../core/wording';
import { useAppState, useSetting } from '../../hooks/useAppStore';
import { FONT, RADIUS, SPACE } from '../../theme/scales';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { MonthKey } from '../../types/model';

/** A rounded square in a grid of 14-unit cells. */
const square = (cell: number) =>
  `M${(cell % 7) * 14 + 4} ${Math.floor(cell / 7) * 14 + 1}h6q3 0 3 3v6q0 3-3 3h-6q-3 0-3-3v-6q0-3 3-3`;

export function MiniMonth({
  month,
  width,
  onPress,
}: {
  month: MonthKey;
  width: number;
  onPress(): void;
}) {
  const styles = useStyles();
  const { hues, colors } = useTheme();
  const today = useAppState((state) => state.today);
  const entries = useAppState((state) => state.log[month]) ?? {};
  const known = useAppState((state) => isMonthKnown(state, month));
  const unreadable = useAppState((state) => state.history !== 'loading') && !known;
  const blanks = leadingBlanks(month, useSetting('firstDayOfWeek'));
  const officeDays = counted(countStatuses(Object.values(entries)).WFO, 'office day');
  const caption = known ? officeDays : unreadable ? "Couldn't read" : 'Loading…';

  // One path a colour: a view for each day would make the year slow to open.
  const paths = new Map<string, string>();
  daysOfMonth(month).forEach(({ date }, index) => {
    const status = entries[date]?.status;
    const color = status ? hues[status][date > today ? 'faded' : 'fill'] : colors.well;
    paths.set(color, (paths.get(color) ?? '') + square(blanks + index));
  });
  const gridWidth = width - 2 * SPACE.sm;

  return (
    <Tappable
      aria-label={`${formatMonth(month)}, ${caption}`}
      onPress={onPress}
      style={[styles.card, month === monthOf(today) && styles.current, { width }]}
    >
      <Text variant="strong" growth="large">
        {monthName(month, 'short')}
      </Text>
      <Text
        variant="tab"
        tone={unreadable ? 'danger' : 'muted'}
        growth="large"
        style={styles.caption}
      >
        {caption}
      </Text>
      <Svg width={gridWidth} height={(gridWidth * 6) / 7} viewBox="0 0 98 84">
        {[...paths].map(([color, path]) => (
          <Path key={color} d={path} fill={color} />
        ))}
      </Svg>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, cardShadow }) => ({
  card: {
    padding: SPACE.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  current: { padding: SPACE.sm - 2, borderWidth: 2, borderColor: colors.accent },
  caption: { fontFamily: FONT.regular, marginBottom: SPACE.sm, flexGrow: 1, letterSpacing: -0.2 },
}));
