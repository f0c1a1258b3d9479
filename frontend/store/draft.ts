import { editedRolesAfter } from '@hyrox/domain/generator/regenerate';
import { type GeneratorRequest } from '@hyrox/domain/generator/request';
import { reworded } from '@hyrox/domain/generator/wording';
import { type BlockRole } from '@hyrox/domain/model/vocabulary';
import type { WorkoutBody } from '@hyrox/domain/model/workout';
import { create } from 'zustand';
import { readSlot, writeSlot } from '@/services/storage/accountSlots';
import { useAccount } from './account';

export interface Draft {
  workout: WorkoutBody;
  /** What it was made from, for regenerating and swapping. */
  request: GeneratorRequest;
  lockedOrders: number[];
  /** The warm-up or cool-down, once it has been changed by hand. */
  editedRoles?: BlockRole[];
  /** Its record in My Workouts, until the draft changes again. */
  savedId?: string;
}

interface DraftState extends Partial<Draft> {
  /** The drafts that this one replaced, the latest last. */
  earlier: Draft[];
}

const SLOT = 'draft';
const MAX_EARLIER = 20;

export const useDraft = create<DraftState>(() => ({ earlier: [] }));

useAccount.subscribe((account, before) => {
  if (account.userId !== before.userId) useDraft.setState({ earlier: [] }, true);
});

export function draftIn({
  workout,
  request,
  lockedOrders = [],
  editedRoles,
  savedId,
}: DraftState): Draft | undefined {
  return workout && request && { workout, request, lockedOrders, editedRoles, savedId };
}

function show(draft: Draft, earlier: Draft[]): void {
  useDraft.setState({ ...draft, earlier }, true);
  // The draft is on screen either way, and Save reports a full device when it matters.
  writeSlot(SLOT, draft).catch(() => {});
}

/** Shows a new draft, and keeps the present one to go back to. */
export function pushDraft(draft: Draft): void {
  const state = useDraft.getState();
  const present = draftIn(state);
  show(draft, present ? [...state.earlier, present].slice(-MAX_EARLIER) : state.earlier);
}

export function amendDraft(fields: Pick<Partial<Draft>, 'lockedOrders' | 'savedId'>): void {
  const state = useDraft.getState();
  const present = draftIn(state);
  if (present) show({ ...present, ...fields }, state.earlier);
}

export function restoreEarlierDraft(): void {
  const { earlier } = useDraft.getState();
  const last = earlier.at(-1);
  if (last) show(last, earlier.slice(0, -1));
}

/** For the editor. Its blocks may have moved, so the locks are dropped. */
export function setDraftWorkout(workout: WorkoutBody): void {
  const before = draftIn(useDraft.getState());
  if (!before) return;
  const editedRoles = editedRolesAfter(before.workout, workout, before.editedRoles);
  const { request } = before;
  pushDraft({
    workout: reworded(before.workout, workout, request),
    request,
    lockedOrders: [],
    editedRoles,
  });
}

/** Brings back the draft that was open when the app last closed. */
export async function loadDraft(): Promise<void> {
  const { userId } = useAccount.getState();
  const stored = await readSlot<Draft>(SLOT);
  if (stored && !useDraft.getState().workout && useAccount.getState().userId === userId)
    useDraft.setState(stored);
}
