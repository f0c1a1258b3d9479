import { type AuthOptions } from '@hyrox/domain/model/api';
import { deviceStore } from '../storage/deviceStore';

/** On disk, because the phone may close the app while the athlete reads the mail. */
const KEY = 'codeWait';
const CODE_LIFE_MS = 10 * 60_000;

/** A sign-in code that has been sent and not yet typed. */
export interface CodeWait extends Pick<AuthOptions, 'codeDelivery'> {
  email: string;
  /** Lets this device send the code again after a lost reply. */
  attempt: string;
  sentAtMs: number;
}

export function writeCodeWait(wait: CodeWait | undefined): Promise<void> {
  return deviceStore.update([], () => [[KEY, JSON.stringify(wait)]]);
}

export async function readCodeWait(): Promise<CodeWait | undefined> {
  const [stored] = await deviceStore.read([KEY]);
  const wait = stored ? (JSON.parse(stored) as CodeWait) : undefined;
  return wait && Date.now() - wait.sentAtMs < CODE_LIFE_MS ? wait : undefined;
}
