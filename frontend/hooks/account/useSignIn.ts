import { type AuthOptions, codeRequestSchema } from '@hyrox/domain/model/api';
import { typedCodeSchema } from '@hyrox/domain/text/signInCode';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { serverKeys } from '@/constants/queryKeys';
import { ApiError, isUnreachable } from '@/services/api/apiError';
import { fetchAuthOptions, requestCode, verifyCode } from '@/services/api/authApi';
import { openPrivacyPage } from '@/services/api/privacyPage';
import { type CodeWait, readCodeWait, writeCodeWait } from '@/services/api/codeWait';
import { type ProviderReply } from '@/services/api/providerBrowser';
import { finishSocialSignIn, startSocialSignIn } from '@/services/api/socialSignIn';
import { completeSignIn, useAccount } from '@/store/account';
import { attempt, messageOf, toast } from '@/utils/feedback';
import { newId } from '@/utils/origin';

type Step = 'send' | 'verify' | 'social';

interface Problem {
  message: string;
  /** The field that it belongs beside. */
  field?: 'email' | 'code';
  /** The step to run again, when the server was not reached. */
  retry?: Step;
}

export interface SignInForm {
  email: string;
  setEmail(email: string): void;
  code: string;
  setCode(code: string): void;
  /** Set once a code is on its way. */
  sent: CodeWait | undefined;
  options: AuthOptions | undefined;
  notice: string | undefined;
  busy: Step | undefined;
  problem: Problem | undefined;
  sendCode(): Promise<void>;
  verify(): Promise<void>;
  changeEmail(): void;
  continueWith(providerId: string): Promise<void>;
  openPrivacy(): void;
}

function problemOf(error: unknown, step: Step): Problem {
  const message = messageOf(error);
  if (error instanceof ApiError && error.code === 'invalid_code') return { message, field: 'code' };
  return { message, retry: isUnreachable(error) && step !== 'social' ? step : undefined };
}

async function finishSocial(reply: ProviderReply | undefined): Promise<void> {
  const signIn = reply && (await finishSocialSignIn(reply));
  if (signIn) await completeSignIn(signIn);
}

export function useSignIn(): SignInForm {
  const [email, setEmail] = useState(() => useAccount.getState().email ?? '');
  const [code, setCode] = useState('');
  const [sent, setSent] = useState<CodeWait>();
  const [busy, setBusy] = useState<Step>();
  const [problem, setProblem] = useState<Problem>();
  const notice = useAccount((account) => account.notice);
  const options = useQuery({ queryKey: serverKeys.authOptions(), queryFn: fetchAuthOptions }).data;

  const run = useCallback(async (step: Step, work: () => Promise<void>): Promise<void> => {
    setBusy(step);
    setProblem(undefined);
    await work().catch((error: unknown) => setProblem(problemOf(error, step)));
    setBusy(undefined);
  }, []);

  useEffect(() => {
    void readCodeWait().then((wait) => {
      if (!wait) return;
      setEmail(wait.email);
      setSent(wait);
    });
  }, []);

  const { ticket, error } = useLocalSearchParams<ProviderReply>();
  useEffect(() => {
    if (ticket || error) void run('social', () => finishSocial({ ticket, error }));
  }, [ticket, error, run]);

  async function sendCode(): Promise<void> {
    if (busy) return;
    const typed = codeRequestSchema.safeParse({ email });
    if (typed.error) return setProblem({ field: 'email', message: typed.error.issues[0]!.message });
    await run('send', async () => {
      const { codeDelivery } = await requestCode(typed.data.email);
      if (sent) toast('A new code is on its way.');
      setCode('');
      const wait = {
        ...typed.data,
        codeDelivery,
        attempt: sent?.attempt ?? newId(),
        sentAtMs: Date.now(),
      };
      await writeCodeWait(wait);
      setSent(wait);
    });
  }

  async function verify(): Promise<void> {
    if (busy || !sent) return;
    const typed = typedCodeSchema.safeParse(code);
    if (typed.error) return setProblem({ field: 'code', message: typed.error.issues[0]!.message });
    await run('verify', async () => {
      const signIn = await verifyCode(sent.email, typed.data, sent.attempt);
      await writeCodeWait(undefined);
      await completeSignIn(signIn);
    });
  }

  return {
    email,
    setEmail,
    code,
    setCode,
    sent,
    options,
    notice,
    busy,
    problem,
    sendCode,
    verify,
    changeEmail: () => {
      setSent(undefined);
      setProblem(undefined);
      void attempt(() => writeCodeWait(undefined));
    },
    openPrivacy: () => void attempt(openPrivacyPage),
    continueWith: (providerId) =>
      run('social', async () => finishSocial(await startSocialSignIn(providerId))),
  };
}
