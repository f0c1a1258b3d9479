import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { colorVariables, THEMES } from '@/constants/theme';
import { ShownTheme, useChosenTheme } from '@/hooks/shell/useTheme';

/** The colours are set on the page itself, since sheets and dialogs are drawn outside the app's root. */
export function Themed({ children }: { children: ReactNode }): ReactElement {
  const theme = useChosenTheme();
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    for (const [name, color] of Object.entries(colorVariables(theme)))
      style.setProperty(name, color);
    style.colorScheme = theme;
    document.querySelector('meta[name=theme-color]')?.setAttribute('content', THEMES[theme].page);
  }, [theme]);
  return <ShownTheme value={theme}>{children}</ShownTheme>;
}
