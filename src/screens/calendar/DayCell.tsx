import { memo, useEffect, useState } from 'react';
import { Animated, Pressable, Text, View, type ViewProps } from 'react-native';
import { glyphOf } from '../../components/basics/Icon';
import { STATUS_INFO } from '../../constants/statuses';
import { dayNumberOf } from '../../core/dates';
import type { Day } from '../../core/day';
import { spokenDay } from '../../core/wording';
import { cachedStyle } from '../../theme/cachedStyle';
import { ICON_FONT, PRESSED_OPACITY, RADIUS, TEXT_GROWTH, TYPE } from '../../theme/scales';
import type { Theme } from '../../theme/types';
import { useMotion } from '../../theme/useMotion';
import type { DateKey, FillMode, Status } from '../../types/model';

/** What all of a month's cells share. */
export interface CellSetting {
  today: DateKey;
  small: boolean;
  onPress(date: DateKey): void;
}

interface Props extends CellSetting {
  day: Day;
  previewed: FillMode | undefined;
  theme: Theme;
}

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

function colorsOf({ day, today, theme: { hues, colors } }: Props, status: Status | undefined) {
  const future = day.date > today;
  if (status && future)
    return { face: hues[status].faded, number: colors.text, icon: hues[status].ink };
  if (status)
    return { face: hues[status].fill, number: hues[status].onFill, icon: hues[status].onFill };
  const isGap = day.isOpen && !future;
  return {
    face: isGap ? colors.well : undefined,
    number: isGap || day.date === today ? colors.text : colors.muted,
    icon: day.usual ? colors.faint : colors.accent,
  };
}

/** A month has many of these, so it is built from bare views and styles that are made once. */
export const DayCell = memo(function DayCell(props: Props) {
  const { day, previewed, today, small, theme, onPress } = props;
  const { date, entry, holiday, usual } = day;
  const [firstDay] = useState(day);

  const status = previewed === 'CLEAR' ? undefined : (previewed ?? entry?.status);
  const colors = colorsOf(props, status);
  const shown = status ?? usual;
  const icon = shown ? STATUS_INFO[shown].icon : holiday !== undefined && 'sparkles';
  const changed = firstDay.known && entry !== firstDay.entry;
  // An animated view is slow to mount. Today has one ready; other days get one when they change.
  const Face = changed || date === today ? PoppingView : View;

  return (
    <Pressable
      role="button"
      testID={`day-${date}`}
      aria-label={spokenDay(day, date === today)}
      onPress={() => onPress(date)}
      style={({ pressed }) => [cell(small, pressed), date === today && ring(theme.colors.accent)]}
    >
      <Face
        collapsable={false}
        {...(changed && { popFor: entry?.status })}
        style={[face(small, colors.face), previewed && ring(theme.colors.text)]}
      >
        <Text
          maxFontSizeMultiplier={TEXT_GROWTH.boxed}
          style={number(small, colors.face !== undefined, colors.number)}
        >
          {dayNumberOf(date)}
        </Text>
        {icon && (
          <Text aria-hidden allowFontScaling={false} style={glyph(small, colors.icon)}>
            {glyphOf(icon)}
          </Text>
        )}
        {entry?.note !== undefined && <View testID="note-dot" style={dot(colors.number)} />}
      </Face>
    </Pressable>
  );
});

const cell = cachedStyle((small: boolean, pressed: boolean) => ({
  flex: 1,
  borderRadius: RADIUS.cell + (small ? 0 : 3),
  outlineOffset: -2,
  opacity: pressed ? PRESSED_OPACITY : 1,
}));

const ring = cachedStyle((borderColor: string) => ({ borderWidth: 2, borderColor }));

// Out of the flow, so that a mark lays out nothing around it.
const face = cachedStyle((small: boolean, backgroundColor?: string) => ({
  position: 'absolute',
  inset: 2,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADIUS.cell - (small ? 3 : 0),
  backgroundColor,
}));

const number = cachedStyle((small: boolean, strong: boolean, color: string) => ({
  ...TYPE[strong ? 'strong' : 'body'],
  ...(small
    ? { fontSize: 13, lineHeight: 15, marginBottom: 11 }
    : { lineHeight: 18, marginBottom: 15 }),
  color,
}));

// The icon moves into the number's margin, so numbers line up with or without one.
const glyph = cachedStyle((small: boolean, color: string) => ({
  ...(small
    ? { fontSize: 10, lineHeight: 11, marginTop: -11 }
    : { fontSize: 13, lineHeight: 15, marginTop: -15 }),
  fontFamily: ICON_FONT,
  color,
}));

const dot = cachedStyle((backgroundColor: string) => ({
  position: 'absolute',
  top: 5,
  right: 5,
  width: 5,
  height: 5,
  borderRadius: RADIUS.round,
  backgroundColor,
}));
