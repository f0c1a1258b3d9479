import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { type Colors, type ThemeName, THEMES } from '@/constants/theme';

export type ThemeChoice = ThemeName | 'system';

/** It belongs to the device, not the account: the phone in the sun is not the tablet in the gym. */
export const useThemeChoice = create<{ choice: ThemeChoice }>()(
  persist((): { choice: ThemeChoice } => ({ choice: 'dark' }), {
    name: 'theme',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function chooseTheme(choice: ThemeChoice): void {
  useThemeChoice.setState({ choice });
}

/** For the root, which hands it down as `ShownTheme`. */
export function useChosenTheme(): ThemeName {
  const { choice } = useThemeChoice();
  const system = useColorScheme() ?? 'dark';
  return choice === 'system' ? system : choice;
}

export const ShownTheme = createContext<ThemeName>('dark');

export function useThemeName(): ThemeName {
  return useContext(ShownTheme);
}

/** The theme's colours, for SVG and for props that take no class. */
export function useColors(): Colors {
  return THEMES[useThemeName()];
}
