import { weeklyKits } from '@hyrox/domain/athlete/kits';
import { ASKED_LIFTS, bestSetOf, withBestSet } from '@hyrox/domain/athlete/profileForm';
import { fromKg, loadText, toKg, weightUnitOf } from '@hyrox/domain/athlete/units';
import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import { type Profile } from '@hyrox/domain/model/profile';
import { type ReactElement } from 'react';
import { SledLaneField } from '@/components/kits/SledLaneField';
import { NumberField } from '@/components/ui/NumberField';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { type ProfileFields } from '@/hooks/profile/useProfileDraft';

export function strengthSummary(draft: Profile): (string | false)[] {
  const { lifts = [], unbrokenWallBalls = 0, sledLaneM = 0, units } = draft;
  return [
    ...lifts.map(
      ({ id, loadKg, reps }) =>
        loadKg > 0 && reps > 0 && `${exerciseOf(id).name} ${loadText(loadKg, units)} × ${reps}`,
    ),
    unbrokenWallBalls > 0 && `${unbrokenWallBalls} wall balls`,
    sledLaneM > 0 && `${sledLaneM} m sled lane`,
  ];
}

function BestSet({ id, draft, change, errors }: ProfileFields & { id: string }): ReactElement {
  const { name } = exerciseOf(id);
  const unit = weightUnitOf(draft.units);
  const { loadKg = 0, reps = 0 } = bestSetOf(draft, id) ?? {};
  return (
    <View role="group" aria-label={name} className="gap-1.5">
      <Text variant="strong">{name}</Text>
      <View className="flex-row flex-wrap gap-2">
        <NumberField
          kind="decimal"
          label={`Weight (${unit})`}
          aria-label={`${name}: weight (${unit})`}
          unit={unit}
          value={loadKg === 0 ? undefined : fromKg(loadKg, unit)}
          error={errors[`${id}/loadKg`]}
          onChange={(typed = 0) =>
            change((own) => withBestSet(own, id, { loadKg: toKg(typed, unit) }))
          }
          className="min-w-28 flex-1"
        />
        <NumberField
          kind="whole"
          label="Reps"
          aria-label={`${name}: reps`}
          value={reps === 0 ? undefined : reps}
          error={errors[`${id}/reps`]}
          onChange={(typed = 0) => change((own) => withBestSet(own, id, { reps: typed }))}
          className="min-w-28 flex-1"
        />
      </View>
    </View>
  );
}

export function StrengthQuestions(fields: ProfileFields): ReactElement {
  const { saved, draft, set, errors } = fields;
  const lifts = new Set([...ASKED_LIFTS, ...(saved.lifts ?? []).map(({ id }) => id)]);
  const hasSled = weeklyKits(draft).some(({ equipment }) => equipment.includes('sled'));
  return (
    <>
      <Text variant="small">Your best recent set of any of these. One is enough to go on.</Text>
      {[...lifts].map((id) => (
        <BestSet key={id} id={id} {...fields} />
      ))}
      <NumberField
        kind="whole"
        label="Wall balls without a break"
        hint="With the race’s ball. Your sets stay within it."
        value={draft.unbrokenWallBalls}
        error={errors.unbrokenWallBalls}
        onChange={(unbrokenWallBalls) => set({ unbrokenWallBalls })}
      />
      {(hasSled || draft.sledLaneM !== saved.sledLaneM) && <SledLaneField {...fields} />}
    </>
  );
}
