import { editedRolesAfter } from '@hyrox/domain/generator/draftChanges';
import { type GeneratorRequest } from '@hyrox/domain/generator/request';
import { type BlockRole, type Level } from '@hyrox/domain/model/vocabulary';
import type { WorkoutBody } from '@hyrox/domain/model/workout';
import { create } from 'zustand';
import { persist, type PersistStorage, type StorageValue } from 'zustand/middleware';
import { readSlot, writeSlot } from '@/services/storage/accountSlots';
import { newId } from '@/utils/origin';
import { useAccount } from './account';

/** What the athlete asked for. Who they are is read afresh for each change. */
export type Asked = Omit<GeneratorRequest, 'trainee'> & { level: Level };

export interface Draft {
  /** Its logs carry it, and so does its record once it is saved. */
  id: string;
  workout: WorkoutBody;
  asked: Asked;
  lockedOrders: number[];
  /** The warm-up or cool-down, once it has been changed by hand. */
  editedRoles?: BlockRole[];
}

interface DraftState {
  draft?: Draft;
  /** The drafts that this one replaced, the latest last. */
  earlier: Draft[];
}

type Stored = Pick<DraftState, 'draft'>;

/** The first release's slot, which had no version. */
type FirstDraft = Omit<Draft, 'id' | 'asked'> & { request: GeneratorRequest; savedId?: string };

function fromFirstRelease({ request, savedId, ...draft }: FirstDraft): Stored {
  const { trainee, kit, durationMin, focus, seed, quiet, ease } = request;
  const asked = { level: trainee.level, kit, durationMin, focus, seed, quiet, ease };
  return { draft: { ...draft, asked, id: savedId ?? newId() } };
}

const accountSlot: PersistStorage<Stored> = {
  getItem: async (name) => {
    const { userId } = useAccount.getState();
    const held = await readSlot<StorageValue<Stored> | FirstDraft>(name);
    if (!held || useAccount.getState().userId !== userId) return null;
    return 'state' in held ? held : { state: held as Stored, version: 1 };
  },
  // No draft is the state of a newly opened account, whose slot is still to be read.
  // A refused write is left for Save to report, since the draft is on screen either way.
  setItem: (name, value) => value.state.draft && writeSlot(name, value).catch(() => {}),
  removeItem: (name) => writeSlot(name, undefined),
};

const MAX_EARLIER = 20;

export const useDraft = create<DraftState>()(
  persist((): DraftState => ({ earlier: [] }), {
    name: 'draft',
    storage: accountSlot,
    version: 2,
    migrate: (stored) => fromFirstRelease(stored as FirstDraft),
    partialize: ({ draft }) => ({ draft }),
    merge: (stored, present) => (present.draft ? present : { ...present, ...(stored as Stored) }),
    skipHydration: true,
  }),
);

useAccount.subscribe((account, before) => {
  if (account.userId !== before.userId) useDraft.setState({ earlier: [] }, true);
});

/** Brings back the draft that was open when the app last closed. */
export async function loadDraft(): Promise<void> {
  if (!useDraft.getState().draft) await useDraft.persist.rehydrate();
}

/** Shows a new draft, and keeps `present` to go back to. */
export function pushDraft(draft: Draft, present = useDraft.getState().draft): void {
  useDraft.setState(({ earlier }) => ({
    draft,
    earlier: present ? [...earlier, present].slice(-MAX_EARLIER) : earlier,
  }));
}

export function setLockedOrders(lockedOrders: number[]): void {
  useDraft.setState(({ draft }) => ({ draft: draft && { ...draft, lockedOrders } }));
}

export function restoreEarlierDraft(): void {
  useDraft.setState(({ draft, earlier }) => ({
    draft: earlier.at(-1) ?? draft,
    earlier: earlier.slice(0, -1),
  }));
}

/** The draft after the editor. `formerOrders` gives each block's `order` before, so that locks follow their blocks. */
export function withEdit(
  draft: Draft,
  workout: WorkoutBody,
  formerOrders: readonly number[],
): Draft {
  return {
    ...draft,
    workout,
    lockedOrders: formerOrders.flatMap((was, order) =>
      draft.lockedOrders.includes(was) ? order : [],
    ),
    editedRoles: editedRolesAfter(draft.workout, workout, draft.editedRoles),
  };
}
