import { findExercise } from '@hyrox/domain/catalog/exercises';
import type { Split } from '@hyrox/domain/model/log';
import type { Units } from '@hyrox/domain/model/vocabulary';
import { splitName } from '@hyrox/domain/progress/splitWork';
import { hasAny, type SplitEntry, splitProblems } from '@hyrox/domain/timer/logForm';
import { otherSetsOf, withSetAdded, withSplitEdited } from '@hyrox/domain/timer/splitEdits';
import { type ReactElement, useState } from 'react';
import { LoadField } from '@/components/editor/LoadField';
import { RepsLeftKeys } from '@/components/player/RepsLeftKeys';
import { Button } from '@/components/ui/Button';
import { NumberField } from '@/components/ui/NumberField';
import { Sheet } from '@/components/ui/Sheet';
import { Toggle } from '@/components/ui/Toggle';
import { View } from '@/components/ui/View';
import { askToDestroy } from '@/utils/feedback';

interface Props {
  split: Split;
  splits: readonly Split[];
  units: Units;
  onChange: (splits: Split[]) => void;
  onClose: () => void;
}

/** Corrects one split or set. Closing it keeps what was entered, unless that cannot be read. */
export function SplitSheet({ split, splits, units, onChange, onClose }: Props): ReactElement {
  const [entry, setEntry] = useState<SplitEntry>({});
  const [loadsAll, setLoadsAll] = useState(false);
  const shown = { ...split, ...entry };
  const problems = splitProblems(entry, units);
  const exercise = findExercise(split.exerciseId ?? '');
  const isByDistance = exercise?.measure === 'distanceM' || split.distanceM !== undefined;
  const isLoaded = split.loadKg !== undefined || exercise?.baseKg !== undefined;
  const isLift =
    split.plannedReps !== undefined || (isLoaded && !isByDistance && !exercise?.station);
  const enter = (fields: SplitEntry): void => setEntry({ ...entry, ...fields });
  const edited = (): Split[] => withSplitEdited(splits, split, entry, loadsAll);

  function finish(changed?: Split[]): void {
    if (changed) onChange(changed);
    onClose();
  }

  function done(): void {
    if (!hasAny(problems)) finish(loadsAll || Object.keys(entry).length > 0 ? edited() : undefined);
  }

  async function close(): Promise<void> {
    if (!hasAny(problems)) return done();
    if (await askToDestroy('Discard this change?', 'One of its figures cannot be used.', 'Discard'))
      finish();
  }

  return (
    <Sheet title={splitName(split)} onClose={close} dock={<Button label="Done" onPress={done} />}>
      <View className="flex-row flex-wrap gap-3">
        <NumberField
          kind="clock"
          label="Time"
          className="grow basis-[7.5rem]"
          value={shown.elapsedSec}
          error={problems.elapsedSec}
          onChange={(elapsedSec) => enter({ elapsedSec })}
        />
        <NumberField
          kind="whole"
          label={isByDistance ? 'Distance (m)' : 'Reps'}
          unit={isByDistance ? 'm' : 'reps'}
          hint={!isByDistance && exercise?.perSide ? 'Both sides together.' : undefined}
          className="grow basis-[7.5rem]"
          value={isByDistance ? shown.distanceM : shown.reps}
          error={problems.distanceM ?? problems.reps}
          onChange={(amount) => enter(isByDistance ? { distanceM: amount } : { reps: amount })}
        />
      </View>
      {isLoaded && (
        <LoadField
          label="Load"
          exerciseId={split.exerciseId ?? ''}
          units={units}
          loadKg={shown.loadKg}
          error={problems.loadKg}
          onChange={(loadKg) => enter({ loadKg })}
        />
      )}
      {isLoaded && otherSetsOf(splits, split).length > 0 && (
        <Toggle label="This load in every set" value={loadsAll} onChange={setLoadsAll} />
      )}
      {isLift && <RepsLeftKeys value={shown.repsLeft} onChange={enter} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Add one like it"
          variant="secondary"
          size="small"
          className="grow"
          disabled={hasAny(problems)}
          onPress={() => finish(withSetAdded(edited(), splits.indexOf(split)))}
        />
        <Button
          label="Remove"
          variant="danger"
          size="small"
          className="grow"
          onPress={() => finish(splits.filter((one) => one !== split))}
        />
      </View>
    </Sheet>
  );
}
