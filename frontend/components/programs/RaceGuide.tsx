import { targetDistanceText } from '@hyrox/domain/athlete/units';
import { STATION_STANDARDS } from '@hyrox/domain/catalog/raceStandards';
import {
  RACE_CATEGORIES,
  type RaceCategory,
  STATION_IDS,
  type StationId,
} from '@hyrox/domain/model/vocabulary';
import { RACE_PART_LABELS } from '@hyrox/domain/text/labels';
import { capitalised } from '@hyrox/domain/text/words';
import { type ReactElement } from 'react';
import { ExerciseFigure } from '@/components/figures/ExerciseFigure';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

const FIGURE_PX = 56;

const DIVISIONS: Record<RaceCategory, string> = {
  open: 'Alone, at the standard loads. The usual first race.',
  pro: 'Alone, with heavier sleds, bells, bag and ball. For after an Open.',
  doubles: 'Two of you run all 8 km together, and share each station.',
  relay: 'Four of you take two runs and two stations each. The gentlest way in.',
};

function Leg({ station, index }: { station: StationId; index: number }): ReactElement {
  const { measure, amount } = STATION_STANDARDS[station];
  const work = measure === 'reps' ? `${amount} reps` : targetDistanceText(amount);
  const name = RACE_PART_LABELS[station];
  return (
    <View
      accessible
      role="img"
      aria-label={`${index + 1}: run 1 km, then ${name}, ${work}`}
      className="min-w-[8rem] max-w-full grow basis-[45%] gap-1"
    >
      <View className="flex-row items-center gap-1.5">
        <Text variant="mono" tone="accent">
          {index + 1}
        </Text>
        <Text variant="caption">Run 1 km</Text>
        <View className="h-0.5 flex-1 rounded-full bg-accent" />
        <Icon name="arrow-down" size={12} color="accent" />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <ExerciseFigure exerciseId={station} size={FIGURE_PX} />
        <View className="min-w-[4.25rem] flex-1">
          <Text variant="smallStrong">{name}</Text>
          <Text variant="small">{work}</Text>
        </View>
      </View>
    </View>
  );
}

/** The whole race in one picture, how long it takes, and how to choose a division. */
export function RaceGuide(): ReactElement {
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {STATION_IDS.map((station, index) => (
          <Leg key={station} {...{ station, index }} />
        ))}
      </View>
      <Text>
        It is indoors, and always in this order. Alone, most people finish in 1¼ to 2 hours, and
        about half of that is running. You may walk.
      </Text>
      <Text variant="label" level={2}>
        Which division?
      </Text>
      {RACE_CATEGORIES.map((category) => (
        <View key={category} accessible className="flex-row flex-wrap gap-x-3">
          <Text variant="smallStrong" className="min-w-16">
            {capitalised(category)}
          </Text>
          <Text variant="small" className="min-w-40 flex-1">
            {DIVISIONS[category]}
          </Text>
        </View>
      ))}
    </>
  );
}
