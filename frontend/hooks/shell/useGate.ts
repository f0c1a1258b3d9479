import { useAccount } from '@/store/account';
import { useRecords } from '@/store/records';

export type Gate = 'loading' | 'signed_out' | 'first_sync' | 'onboarding' | 'ready';

/** Which part of the app may be shown. */
export function useGate(): Gate {
  const status = useAccount((account) => account.status);
  const onboarded = useRecords((records) => records.profile !== undefined);
  return status === 'ready' && !onboarded ? 'onboarding' : status;
}
