import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Appearance, View } from 'react-native';
import { colorVariables, THEMES } from '@/constants/theme';
import { ShownTheme, useChosenTheme, useThemeChoice } from '@/hooks/shell/useTheme';

const VARIABLES = { dark: vars(colorVariables('dark')), light: vars(colorVariables('light')) };

export function Themed({ children }: { children: ReactNode }): ReactElement {
  const { choice } = useThemeChoice();
  const theme = useChosenTheme();
  // The system draws pickers and the keyboard, and shows its own background as screens slide.
  useEffect(() => Appearance.setColorScheme(choice === 'system' ? null : choice), [choice]);
  useEffect(() => void setBackgroundColorAsync(THEMES[theme].page), [theme]);
  return (
    <ShownTheme value={theme}>
      <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={VARIABLES[theme]}>
        {children}
      </View>
    </ShownTheme>
  );
}
