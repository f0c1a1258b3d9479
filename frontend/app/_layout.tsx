import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { SplashScreen, Stack } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { BackgroundWork, Gated } from '@/components/shell/Gated';
import { Themed } from '@/components/shell/Themed';
import { Dialogs } from '@/components/ui/Dialogs';
import { Surfaces } from '@/components/ui/Surfaces';
import { Toasts } from '@/components/ui/Toasts';
import { useColors } from '@/hooks/shell/useTheme';
import { useTypefaces } from '@/hooks/shell/useTypefaces';
import { AppProviders } from '@/providers/AppProviders';
import '../global.css';

// `useGateRedirect` hides it. That module runs only once the fonts have loaded, too late to hold it.
void SplashScreen.preventAutoHideAsync();

function Screens(): ReactElement {
  const { page } = useColors();
  return (
    <ThemeProvider
      value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
    >
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <Gated routeName={route.name}>{children}</Gated>}
      />
    </ThemeProvider>
  );
}

export default function RootLayout(): ReactElement {
  const canDrawText = useTypefaces();
  // In its first render the router can neither navigate, nor note which tab a link opened.
  const [isRouterReady, setRouterReady] = useState(false);
  useEffect(() => setRouterReady(true), []);
  return (
    <AppProviders>
      <Themed>
        {canDrawText && isRouterReady && (
          <Surfaces>
            <Screens />
            <BackgroundWork />
          </Surfaces>
        )}
        <Toasts />
        <Dialogs />
      </Themed>
    </AppProviders>
  );
}
