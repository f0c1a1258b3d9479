import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement } from 'react';
import { DialogHost } from '@/components/ui/DialogHost';
import { Surfaces } from '@/components/ui/Surfaces';
import { ToastHost } from '@/components/ui/ToastHost';
import { COLORS } from '@/constants/theme';
import { useTypefaces } from '@/hooks/useTypefaces';
import '../global.css';

export default function RootLayout(): ReactElement | null {
  if (!useTypefaces()) return null;
  return (
    <Surfaces>
      <StatusBar style="light" />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: COLORS.page } }}
      />
      <ToastHost />
      <DialogHost />
    </Surfaces>
  );
}
