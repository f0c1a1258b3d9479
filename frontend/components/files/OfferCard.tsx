import { paceText, totalDistanceText } from '@hyrox/domain/athlete/units';
import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { isRunning, titleOf } from '@hyrox/domain/files/importedLog';
import type { Choice, Offer } from '@hyrox/domain/files/offers';
import type { Activity } from '@hyrox/domain/model/log';
import type { Units } from '@hyrox/domain/model/vocabulary';
import { clockText } from '@hyrox/domain/text/time';
import { countOf } from '@hyrox/domain/text/words';
import { ACTIVITY_LABELS } from '@hyrox/domain/timer/otherTraining';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipChoice } from '@/components/ui/ChipGroup';
import { DateField } from '@/components/ui/DateField';
import { type Figure, FigureStrip } from '@/components/ui/Figures';
import { optionsOf } from '@/components/ui/options';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { View } from '@/components/ui/View';

const SPORTS = optionsOf(Object.keys(ACTIVITY_LABELS) as Activity[], ACTIVITY_LABELS);

function figuresOf({ outing: { activeSec, distanceM }, activity }: Offer, units: Units): Figure[] {
  const time = { value: clockText(activeSec), caption: 'Active' };
  if (distanceM < 1) return [time];
  const distance = { value: totalDistanceText(distanceM, units), caption: 'Distance' };
  if (!isRunning(activity)) return [time, distance];
  const [pace = '', unit] = paceText((1000 * activeSec) / distanceM, units).split('/');
  return [time, distance, { value: pace, caption: `Per ${unit}` }];
}

function detailOf({ outing: { laps, averageHeartRate }, activity }: Offer): string {
  return [
    activity === 'run' ? 'Run: can move your paces' : `${ACTIVITY_LABELS[activity]}: moves no pace`,
    laps.length > 1 && countOf(laps.length, 'lap'),
    averageHeartRate && `${Math.round(averageHeartRate)} bpm`,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface Props {
  offer: Offer;
  units: Units;
  today: string;
  showsProblems: boolean;
  onChoose: (choice: Choice) => void;
}

export function OfferCard({ offer, units, today, showsProblems, onChoose }: Props): ReactElement {
  const { outing, day, activity, planned, splits, saves, loggedAs } = offer;
  const [showsSports, setShowsSports] = useState(outing.sport === undefined);
  const title = titleOf(outing, activity);
  const likeness = loggedAs && ` · Looks like “${loggedAs}”, which you logged already`;
  return (
    <Card>
      <Toggle
        label={title}
        hint={(day ? fullDay(day) : 'Day unknown') + (likeness ?? '')}
        value={saves}
        onChange={(value) => onChoose({ saves: value })}
      />
      <FigureStrip figures={figuresOf(offer, units)} />
      {saves && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="small" className="shrink">
            {detailOf(offer)}
          </Text>
          {!showsSports && (
            <Button
              variant="quiet"
              size="small"
              label="Change sport"
              spokenLabel={`Change sport of ${title}`}
              onPress={() => setShowsSports(true)}
            />
          )}
        </View>
      )}
      {saves && showsSports && (
        <>
          {!outing.sport && <Text variant="small">The file names no sport. Is this right?</Text>}
          <ChipChoice
            label="Sport"
            options={SPORTS}
            value={activity}
            onChange={(value) => onChoose({ activity: value })}
          />
        </>
      )}
      {saves && offer.asksDay && (
        <DateField
          label="Day"
          hint="The watch’s clock was wrong."
          error={showsProblems && !day ? 'Choose the day that you did this.' : undefined}
          value={day}
          max={today}
          onChange={(value) => onChoose({ day: value })}
        />
      )}
      {saves && planned && (
        <Card surface="inset" dense>
          <Toggle
            label={`Count as ${planned.workout.title}`}
            hint={`That day’s session. ${splits ? 'The laps fit it, and become its splits.' : 'It is marked done with these totals.'}`}
            value={offer.closesSession}
            onChange={(value) => onChoose({ closesSession: value })}
          />
        </Card>
      )}
    </Card>
  );
}
