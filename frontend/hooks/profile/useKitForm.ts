import { isRemovable, withKitRemoved, withKitSaved } from '@hyrox/domain/athlete/kitChanges';
import { finishedKit, type KitDraft, typedWeightProblem } from '@hyrox/domain/athlete/kitForm';
import { kitsOf } from '@hyrox/domain/athlete/kits';
import type { Kit } from '@hyrox/domain/model/profile';
import { sameContent } from '@hyrox/domain/sync/sameContent';
import { searchForm } from '@hyrox/domain/text/words';
import { useState } from 'react';
import { askToDestroy, toast } from '@/utils/feedback';
import { newId } from '@/utils/origin';
import { useLeaveGuard } from '@/hooks/shell/useLeaveGuard';
import { type ProfileFields, stored, useProfileDraft } from './useProfileDraft';
import { useSettings } from './useSettings';

interface KitEditing {
  kit: KitDraft;
  setKit: (kit: KitDraft) => void;
  /** For the sled lane, which is the athlete's and not one kit's. */
  fields: ProfileFields;
  isNew: boolean;
  /** The usual kit cannot be demoted: another is made usual in its place. */
  isUsual: boolean;
  asUsual: boolean;
  setAsUsual: (asUsual: boolean) => void;
  nameError: string | undefined;
  save: () => Promise<void>;
  remove: (() => Promise<void>) | undefined;
}

function nameProblem({ id, name }: Kit, kits: readonly Kit[]): string | undefined {
  if (name.trim() === '') return 'Give this kit a name.';
  const taken = kits.some(
    (other) => other.id !== id && searchForm(other.name) === searchForm(name),
  );
  return taken ? 'You already have a kit of that name.' : undefined;
}

export function useKitForm(kitId: string | undefined): KitEditing {
  const { profile, change } = useSettings();
  const kits = kitsOf(profile);
  const [first] = useState<Kit>(
    () =>
      kits.find(({ id }) => id === kitId) ?? {
        id: newId(),
        name: '',
        equipment: [],
        weightsKg: {},
      },
  );
  const [kit, setKit] = useState<KitDraft>(first);
  const [asUsual, setAsUsual] = useState(false);
  const [nameError, setNameError] = useState<string>();
  const fields = useProfileDraft();
  const leave = useLeaveGuard(!sameContent(finishedKit(kit), first) || asUsual || fields.dirty);

  /** Only what was changed here goes over the kit as it now is, which another device may have changed too. */
  function over(current: Kit = first): Kit {
    const edited = finishedKit(kit);
    const latest = <Field extends keyof Kit>(field: Field): Kit[Field] =>
      (sameContent(edited[field], first[field]) ? current : edited)[field];
    const { id } = first;
    return {
      id,
      name: latest('name'),
      equipment: latest('equipment'),
      weightsKg: latest('weightsKg'),
    };
  }

  async function save(): Promise<void> {
    const problem = nameProblem(kit, kits);
    setNameError(problem);
    const weightProblem = typedWeightProblem(kit, profile.units);
    if (weightProblem) return toast(weightProblem, { tone: 'error' });
    if (problem || !fields.check()) return;
    const isSaved = await change((own) => {
      const current = kitsOf(own).find(({ id }) => id === kit.id);
      return withKitSaved(stored(fields.edit)(own), over(current), asUsual);
    });
    if (!isSaved) return;
    toast('Kit saved');
    leave();
  }

  async function remove(): Promise<void> {
    const hasTrips = profile.trips.some((trip) => trip.kitId === kit.id);
    const sure = await askToDestroy(
      `Remove ${first.name}?`,
      `Days that use it go back to ${kits[0].name}.${hasTrips ? ' Its trips stay, with no kit.' : ''}`,
      'Remove',
    );
    if (sure && (await change((own) => withKitRemoved(own, kit.id)))) leave();
  }

  return {
    ...{ kit, setKit, fields, asUsual, setAsUsual, nameError, save },
    isNew: first.id !== kitId,
    isUsual: kit.id === kits[0].id,
    remove: isRemovable(profile, kit.id) ? remove : undefined,
  };
}
