import { type PastRace } from '@hyrox/domain/athlete/learning/races';
import { unlessEmpty } from '@hyrox/domain/athlete/weekForm';
import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { type Profile } from '@hyrox/domain/model/profile';
import { STATION_IDS } from '@hyrox/domain/model/vocabulary';
import { RACE_PART_LABELS } from '@hyrox/domain/text/labels';
import { clockText } from '@hyrox/domain/text/time';
import { listOf } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { FinishField } from '@/components/raceDay/FinishField';
import { Chip } from '@/components/ui/Chip';
import { ChipSet } from '@/components/ui/ChipGroup';
import { Labelled } from '@/components/ui/Labelled';
import { optionsOf } from '@/components/ui/options';
import { View } from '@/components/ui/View';
import { type ProfileFields } from '@/hooks/profile/useProfileDraft';

const MOST_WEAK_SPOTS = 3;
const PARTS = optionsOf(['run', ...STATION_IDS], RACE_PART_LABELS);

export function raceSummary(draft: Profile, lastRace: PastRace | undefined): (string | false)[] {
  const { goalSec = 0, weakSpots = [] } = draft;
  return [
    lastRace !== undefined && `last race ${clockText(lastRace.finishSec)}`,
    goalSec > 0 && `goal ${clockText(goalSec)}`,
    weakSpots.length > 0 && `more ${listOf(weakSpots.map((part) => RACE_PART_LABELS[part]))}`,
  ];
}

function LastRace({ race }: { race: PastRace | undefined }): ReactElement {
  const params = race?.logId ? { logId: race.logId } : { undated: '1' };
  const time = race && clockText(race.finishSec) + (race.day ? `, ${fullDay(race.day)}` : '');
  return (
    <Labelled label="Last race" hint="Its splits show where you have most to gain.">
      <View className="flex-row flex-wrap gap-1.5">
        {time ? (
          <Chip
            icon="pencil"
            label={time}
            spokenLabel={`Correct your last race: ${time}`}
            onPress={() => router.push({ pathname: '/race-result', params })}
          />
        ) : null}
        <Chip icon="add" label="Add a result" onPress={() => router.push('/race-result')} />
      </View>
    </Labelled>
  );
}

/** A fourth weak spot replaces the oldest, so that changing one's mind is one tap. */
export function RaceQuestions({
  draft,
  set,
  errors,
  lastRace,
}: ProfileFields & { lastRace: PastRace | undefined }): ReactElement {
  return (
    <>
      <LastRace race={lastRace} />
      <FinishField
        label="Goal time"
        hint="Race pace builds toward it."
        sec={draft.goalSec}
        insist={errors.goalSec !== undefined}
        onChange={(goalSec) => set({ goalSec })}
      />
      <Labelled
        label="Weak spots"
        hint="Up to three get extra work. With none, the plan picks where you have most to gain."
      >
        <ChipSet
          label="Weak spots"
          options={PARTS}
          values={draft.weakSpots ?? []}
          onChange={(parts) => set({ weakSpots: unlessEmpty(parts.slice(-MOST_WEAK_SPOTS)) })}
        />
      </Labelled>
    </>
  );
}
