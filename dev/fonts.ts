import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { loadAsync } from 'expo-font';
import { FONT } from '../src/theme/scales';

/** A phone has these built in. */
export const loadFonts = () =>
  loadAsync({
    [FONT.regular]: Inter_400Regular,
    [FONT.semibold]: Inter_600SemiBold,
    [FONT.bold]: Inter_700Bold,
    Ionicons,
  });
