import GLYPHS from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { memo } from 'react';
import { Text, type StyleProp, type TextStyle } from 'react-native';
import { cachedStyle } from '../../theme/cachedStyle';
import { ICON_FONT } from '../../theme/scales';

export type IconName = keyof typeof GLYPHS;

interface Props {
  name: IconName;
  size: number;
  color?: string;
  style?: StyleProp<TextStyle>;
}

/** For text in the icon font. */
export const glyphOf = (name: IconName) => String.fromCodePoint(GLYPHS[name]);

const lookOf = cachedStyle((fontSize: number, color?: string) => ({
  fontFamily: ICON_FONT,
  fontSize,
  color,
}));

/** Icons only decorate: whatever holds one carries the name. */
export const Icon = memo(function Icon({ name, size, color, style }: Props) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[lookOf(size, color), style]}>
      {glyphOf(name)}
    </Text>
  );
});
