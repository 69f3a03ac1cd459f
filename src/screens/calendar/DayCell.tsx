import { createContext, memo, useContext, useEffect, useState } from 'react';
import { Animated, View, type ViewProps } from 'react-native';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { Tappable } from '../../components/controls/Tappable';
import { STATUS_INFO } from '../../constants/statuses';
import { dayNumberOf } from '../../core/dates';
import { dayOn } from '../../core/day';
import { spokenDay } from '../../core/wording';
import { useAppState } from '../../hooks/useAppStore';
import { RADIUS } from '../../theme/scales';
import { useMotion } from '../../theme/useMotion';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { DateKey, Status } from '../../types/model';

interface Grid {
  today: DateKey;
  compact: boolean;
  onPress?(date: DateKey): void;
}

/** What all cells share. It comes by context because the calendar library passes no props on. */
export const GridContext = createContext<Grid>({ today: '', compact: false });

/** Pops whenever `popFor` becomes another status. */
function PoppingView({ popFor, style, ...rest }: ViewProps & { popFor?: Status }) {
  const [progress, moveTo] = useMotion(0);
  const [scale] = useState(() =>
    progress.interpolate({ inputRange: [0, 0.7, 1], outputRange: [1, 0.84, 1] }),
  );
  useEffect(() => {
    if (popFor) moveTo(1, () => progress.setValue(0));
  }, [moveTo, popFor, progress]);
  return <Animated.View style={[style, { transform: [{ scale }] }]} {...rest} />;
}

/** One day. It subscribes to its own date, so a mark redraws no other cell. */
export const DayCell = memo(function DayCell({ date }: { date: DateKey }) {
  const styles = useStyles();
  const { hues, colors } = useTheme();
  const { today, compact, onPress } = useContext(GridContext);
  const day = useAppState((state) => dayOn(state, date));
  const { entry, holiday, usual } = day;
  const previewed = useAppState(({ fillPreview }) =>
    fillPreview?.dates.includes(date) ? fillPreview.mode : undefined,
  );
  const [firstEntry] = useState(entry);

  const status = previewed === 'CLEAR' ? undefined : (previewed ?? entry?.status);
  const hue = status && hues[status];
  const future = date > today;
  const isGap = !future && day.isOpen;
  const shown = status ?? usual;
  const icon = shown ? STATUS_INFO[shown].icon : holiday !== undefined && 'sparkles';
  const unmarkedInk = usual ? colors.faint : colors.accent;
  const textColor =
    hue && !future ? hue.onFill : hue || isGap || date === today ? colors.text : colors.muted;
  const changed = entry !== firstEntry;
  // An animated view is slow to mount. Today has one ready; other days get one when they change.
  const Face = changed || date === today ? PoppingView : View;

  return (
    <Tappable
      testID={`day-${date}`}
      aria-label={spokenDay(day, date === today)}
      onPress={() => onPress?.(date)}
      style={[styles.cell, compact && styles.smallCell, date === today && styles.today]}
    >
      <Face
        collapsable={false}
        {...(changed && { popFor: entry?.status })}
        style={[
          styles.face,
          compact && styles.smallFace,
          hue ? { backgroundColor: future ? hue.faded : hue.fill } : isGap && styles.gap,
          previewed && styles.previewed,
        ]}
      >
        <Text
          variant={hue || isGap ? 'strong' : 'body'}
          growth="boxed"
          style={[compact ? styles.smallNumber : styles.number, { color: textColor }]}
        >
          {dayNumberOf(date)}
        </Text>
        {icon && (
          <Icon
            name={icon}
            size={compact ? 10 : 13}
            color={hue ? hue[future ? 'ink' : 'onFill'] : unmarkedInk}
            style={compact ? styles.smallIcon : styles.icon}
          />
        )}
        {entry?.note !== undefined && (
          <View testID="note-dot" style={[styles.dot, { backgroundColor: textColor }]} />
        )}
      </Face>
    </Tappable>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  cell: { flex: 1, borderRadius: RADIUS.cell + 3, outlineOffset: -2 },
  smallCell: { borderRadius: RADIUS.cell },
  today: { borderWidth: 2, borderColor: colors.accent },
  // Out of the flow, so that a mark lays out nothing around it.
  face: {
    position: 'absolute',
    inset: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.cell,
  },
  smallFace: { borderRadius: RADIUS.cell - 3 },
  gap: { backgroundColor: colors.well },
  previewed: { borderWidth: 2, borderColor: colors.text },
  number: { lineHeight: 18, marginBottom: 15 },
  smallNumber: { fontSize: 13, lineHeight: 15, marginBottom: 11 },
  // The icon moves into the number's margin, so numbers line up with or without one.
  icon: { lineHeight: 15, marginTop: -15 },
  smallIcon: { lineHeight: 11, marginTop: -11 },
  dot: { position: 'absolute', top: 5, right: 5, width: 5, height: 5, borderRadius: RADIUS.round },
}));
