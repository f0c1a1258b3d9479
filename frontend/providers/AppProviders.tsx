import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode } from 'react';
import { useAccountLifecycle } from '@/hooks/account/useAccountLifecycle';
import { usePlanUpkeep } from '@/hooks/plan/usePlanUpkeep';
import { queryClient } from '@/services/storage/queryCache';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  useAccountLifecycle();
  usePlanUpkeep();
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
