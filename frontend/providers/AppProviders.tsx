import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode } from 'react';
import { useAccountLifecycle } from '@/hooks/account/useAccountLifecycle';
import { useLostPlanNotice } from '@/hooks/plan/useLostPlanNotice';
import { queryClient } from '@/services/storage/queryCache';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  useAccountLifecycle();
  useLostPlanNotice();
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
