import Ionicons from '@expo/vector-icons/Ionicons';
import regular from '@expo-google-fonts/archivo/400Regular/Archivo_400Regular.ttf';
import bold from '@expo-google-fonts/archivo/700Bold/Archivo_700Bold.ttf';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { FONTS } from '@/constants/theme';

const TYPEFACES = {
  [FONTS.regular]: { uri: regular, display: FontDisplay.SWAP },
  [FONTS.bold]: { uri: bold, display: FontDisplay.SWAP },
  ...Ionicons.font,
};

/** True once text can be drawn. A browser draws at once and swaps the typeface in; a phone must wait. */
export function useTypefaces(): boolean {
  const [loaded, error] = useFonts(TYPEFACES);
  return Platform.OS === 'web' || loaded || error !== null;
}
