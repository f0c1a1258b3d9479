import { isNonRunner, NO_RUNNING, runningAnswersOf } from '@hyrox/domain/athlete/profileForm';
import {
  distanceUnitOf,
  metresOfMiles,
  milesOf,
  totalDistanceText,
} from '@hyrox/domain/athlete/units';
import { type Profile } from '@hyrox/domain/model/profile';
import { clockText } from '@hyrox/domain/text/time';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { NumberField } from '@/components/ui/NumberField';
import { Toggle } from '@/components/ui/Toggle';
import { type ProfileFields } from '@/hooks/profile/useProfileDraft';

const USUAL_FIVE_KM_SEC = 28 * 60;

export function runningSummary(draft: Profile): (string | false)[] {
  if (isNonRunner(draft)) return ['Not yet: run and walk first'];
  const { fiveKmSec = 0, weeklyKm = -1, longestRunMin = -1, units } = draft;
  return [
    fiveKmSec > 0 && `5 km in ${clockText(fiveKmSec)}`,
    weeklyKm >= 0 && `${totalDistanceText(1000 * weeklyKm, units)} a week`,
    longestRunMin >= 0 && `longest ${longestRunMin} min`,
  ];
}

export function FiveKmField(props: {
  label: string;
  hint: string;
  value: number | undefined;
  error: string | undefined;
  onChange: (sec: number | undefined) => void;
}): ReactElement {
  return <NumberField kind="clock" placeholder="mm:ss" usualSec={USUAL_FIVE_KM_SEC} {...props} />;
}

function WeeklyDistance({ draft: { weeklyKm, units }, set, errors }: ProfileFields): ReactElement {
  const unit = distanceUnitOf(units);
  const inMiles = unit === 'mi';
  return (
    <NumberField
      kind="decimal"
      label={`Distance a week (${unit})`}
      hint="Your first week starts from it."
      unit={unit}
      value={inMiles && weeklyKm ? milesOf(1000 * weeklyKm) : weeklyKm}
      error={errors.weeklyKm}
      onChange={(typed) =>
        set({ weeklyKm: inMiles && typed ? metresOfMiles(typed) / 1000 : typed })
      }
    />
  );
}

export function RunningQuestions(fields: ProfileFields): ReactElement {
  const { saved, draft, set, errors } = fields;
  const runs = !isNonRunner(draft);
  return (
    <>
      <Toggle
        label="I don’t run yet"
        hint="You start with run and walk, and no time trial."
        value={!runs}
        onChange={(notYet) => set(notYet ? NO_RUNNING : runningAnswersOf(saved))}
      />
      {runs && (
        <>
          <FiveKmField
            label="5 km time"
            hint="Your run paces come from it."
            value={draft.fiveKmSec}
            error={errors.fiveKmSec}
            onChange={(fiveKmSec) => set({ fiveKmSec })}
          />
          <WeeklyDistance {...fields} />
          <NumberField
            kind="whole"
            label="Longest recent run (min)"
            hint="Without a break. Your long run starts from it."
            unit="min"
            value={draft.longestRunMin}
            error={errors.longestRunMin}
            onChange={(longestRunMin) => set({ longestRunMin })}
          />
          <Button
            label="Or import your recent runs"
            icon="watch-outline"
            variant="quiet"
            size="small"
            onPress={() => router.push('/import-files')}
          />
        </>
      )}
    </>
  );
}
