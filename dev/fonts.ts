import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import semibold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import bold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { FONT, ICON_FONT } from '../src/theme/scales';

/** A phone has these built in. */
export function loadFonts() {
  const files = {
    [FONT.regular]: regular,
    [FONT.semibold]: semibold,
    [FONT.bold]: bold,
    [ICON_FONT]: Ionicons,
  };
  for (const [family, url] of Object.entries(files)) {
    const font = new FontFace(family, `url("${url}")`);
    document.fonts.add(font);
    void font.load();
  }
}
