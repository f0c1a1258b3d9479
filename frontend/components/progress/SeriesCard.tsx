import { dayAndMonth } from '@hyrox/domain/calendar/dayLabels';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { type SplitSeries, trendText } from '@hyrox/domain/progress/splitSeries';
import { splitName, splitWorkText } from '@hyrox/domain/progress/splitWork';
import { clockText } from '@hyrox/domain/text/time';
import { type ReactElement, useState } from 'react';
import { SplitChart } from '@/components/charts/SplitChart';
import { Card } from '@/components/ui/Card';
import { ChipChoice } from '@/components/ui/ChipGroup';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

/** More than this, as in a simulation, would push the chart off the screen. */
const MAX_CHIPS = 3;

interface Props {
  series: readonly SplitSeries[];
  units: Units;
}

/** The split chart of one piece of work, with a choice of which. */
export function SeriesCard({ series, units }: Props): ReactElement {
  const [chosenKey, setChosenKey] = useState<string>();
  const shown = series.find(({ key }) => key === chosenKey) ?? series[0];
  if (!shown)
    return (
      <Card>
        <Text variant="small">
          Nothing to chart from this workout. Press Lap as you finish each run or station, and its
          times are compared here.
        </Text>
      </Card>
    );
  const nameOf = ({ work }: SplitSeries): string =>
    [splitName(work), splitWorkText(work, units)].filter(Boolean).join(' · ');
  const Choice = series.length > MAX_CHIPS ? Select : ChipChoice;
  return (
    <Card>
      {series.length > 1 ? (
        <Choice
          label="Exercise"
          options={series.map((one) => ({ value: one.key, label: nameOf(one) }))}
          value={shown.key}
          onChange={setChosenKey}
        />
      ) : (
        <Text variant="strong">{nameOf(shown)}</Text>
      )}
      <Text variant="small">{trendText(shown)}</Text>
      <SplitChart label={nameOf(shown)} repeats={shown.repeats} />
      {[...shown.repeats].reverse().map(({ logId, day, splitsSec }, index) => (
        <View key={logId} accessible className="flex-row gap-3">
          <Text variant="smallStrong" tone={index === 0 ? 'accent' : 'data'} className="min-w-14">
            {dayAndMonth(day)}
          </Text>
          <Text variant="small" tone="ink" className="flex-1">
            {splitsSec.map(clockText).join(' · ')}
          </Text>
        </View>
      ))}
    </Card>
  );
}
