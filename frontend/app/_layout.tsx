import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement } from 'react';
import { Backstage, Gated } from '@/components/shell/Gated';
import { DialogHost } from '@/components/ui/DialogHost';
import { Surfaces } from '@/components/ui/Surfaces';
import { ToastHost } from '@/components/ui/ToastHost';
import { COLORS } from '@/constants/theme';
import { useTypefaces } from '@/hooks/shell/useTypefaces';
import { AppProviders } from '@/providers/AppProviders';
import '../global.css';

// `useGateRedirect` hides it. That module runs only once the fonts have loaded, too late to hold it.
void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  const canDrawText = useTypefaces();
  return (
    <AppProviders>
      <StatusBar style="light" />
      {canDrawText && (
        <Surfaces>
          <Stack
            screenOptions={{ headerShown: false, contentStyle: { backgroundColor: COLORS.page } }}
            screenLayout={({ route, children }) => <Gated routeName={route.name}>{children}</Gated>}
          />
          <Backstage />
        </Surfaces>
      )}
      <ToastHost />
      <DialogHost />
    </AppProviders>
  );
}
