import { useFonts } from 'expo-font';
import { TYPEFACES } from '@/constants/typefaces';

/** True once text can be drawn. */
export function useTypefaces(): boolean {
  const [loaded, error] = useFonts(TYPEFACES);
  return loaded || error !== null;
}
