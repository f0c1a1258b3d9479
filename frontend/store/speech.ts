import { create } from 'zustand';
import { readSlot, writeSlot } from '@/services/storage/accountSlots';

/** On this device alone: a phone with earphones may speak while a tablet stays quiet. */
const SLOT = 'speech';

export const useSpeech = create<{ speaks: boolean }>(() => ({ speaks: false }));

export async function loadSpeech(): Promise<void> {
  useSpeech.setState({ speaks: (await readSlot<boolean>(SLOT)) ?? false });
}

export async function setSpeech(speaks: boolean): Promise<void> {
  await writeSlot(SLOT, speaks);
  useSpeech.setState({ speaks });
}
