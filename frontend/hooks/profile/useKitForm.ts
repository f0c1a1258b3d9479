import { withKitRemoved, withKitSaved } from '@hyrox/domain/athlete/kitChanges';
import { kitsOf } from '@hyrox/domain/athlete/kits';
import type { Kit } from '@hyrox/domain/model/profile';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { searchForm } from '@hyrox/domain/text/words';
import { useState } from 'react';
import { askToDestroy, toast } from '@/utils/feedback';
import { newId } from '@/utils/origin';
import { useLeaveGuard } from '@/hooks/shell/useLeaveGuard';
import { useSettings } from './useSettings';

interface KitEditing {
  kit: Kit;
  setKit: (kit: Kit) => void;
  units: Units;
  isNew: boolean;
  /** The usual kit can be neither removed nor demoted: another is made usual in its place. */
  isUsual: boolean;
  asUsual: boolean;
  setAsUsual: (asUsual: boolean) => void;
  nameError: string | undefined;
  save: () => Promise<void>;
  remove: () => Promise<void>;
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
  const [kit, setKit] = useState(first);
  const [asUsual, setAsUsual] = useState(false);
  const [nameError, setNameError] = useState<string>();
  const leave = useLeaveGuard(kit !== first || asUsual);
  return {
    kit,
    setKit,
    units: profile.units,
    isNew: first.id !== kitId,
    isUsual: kit.id === kits[0].id,
    asUsual,
    setAsUsual,
    nameError,
    save: async () => {
      const problem = nameProblem(kit, kits);
      setNameError(problem);
      if (
        problem ||
        !(await change((stored) =>
          withKitSaved(stored, { ...kit, name: kit.name.trim() }, asUsual),
        ))
      )
        return;
      toast('Kit saved');
      leave();
    },
    remove: async () => {
      const sure = await askToDestroy(
        `Remove ${first.name}?`,
        `Days that use it go back to ${kits[0].name}.`,
        'Remove',
      );
      if (sure && (await change((stored) => withKitRemoved(stored, kit.id)))) leave();
    },
  };
}
