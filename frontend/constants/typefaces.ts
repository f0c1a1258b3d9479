import icons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import regular from '@expo-google-fonts/archivo/400Regular/Archivo_400Regular.ttf';
import bold from '@expo-google-fonts/archivo/700Bold/Archivo_700Bold.ttf';
import { FONTS } from './theme';

/** The font files, by family name. */
export const TYPEFACES = { [FONTS.regular]: regular, [FONTS.bold]: bold, ionicons: icons };
