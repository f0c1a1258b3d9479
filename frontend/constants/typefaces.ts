import Ionicons from '@expo/vector-icons/Ionicons';
import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import { FONTS } from './theme';

/** The font files, by family name. */
export const TYPEFACES = {
  [FONTS.regular]: Archivo_400Regular,
  [FONTS.bold]: Archivo_700Bold,
  [FONTS.mono]: JetBrainsMono_600SemiBold,
  ...Ionicons.font,
};
