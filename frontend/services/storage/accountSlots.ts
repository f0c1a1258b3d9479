import { type AccountFolder, StorageError } from './accountFolder';
import { SLOTS } from './layout';

// Slots hold JSON that belongs to the signed-in account but never leaves this device.

let folder: AccountFolder | undefined;

export function setSlotFolder(next: AccountFolder | undefined): void {
  folder = next;
}

export async function readSlot<T>(name: string): Promise<T | undefined> {
  return (await folder?.read<T>([SLOTS + name]))?.[0];
}

/** Undefined empties the slot. Rejects with a message for the athlete if the device refuses. */
export async function writeSlot(name: string, value: unknown): Promise<void> {
  if (!folder) throw new StorageError('Not saved: you are signed out. Sign in again.');
  await folder.write([[SLOTS + name, value]]);
}
