import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { type RaceResult } from '@hyrox/domain/model/race';
import { roxzoneSecOf } from '@hyrox/domain/race/result';
import { RACE_ORDER, segmentLabel } from '@hyrox/domain/race/segments';
import { clockText } from '@hyrox/domain/text/time';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { FactRow } from '@/components/progress/FactRow';
import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { Text } from '@/components/ui/Text';
import { placingText } from './RaceRows';

function claim({ eventName, eventDate, category, totalSec, splits }: RaceResult): void {
  const times = { finishSec: totalSec, splitsSec: splits.join() };
  const params = { name: eventName, day: eventDate, category, ...times };
  router.push({ pathname: '/race-result', params });
}

export function ResultCard({ result, open }: { result: RaceResult; open: boolean }): ReactElement {
  const { eventName, eventDate, totalSec, splits } = result;
  const whole = splits.length === RACE_ORDER.length;
  const roxzoneSec = roxzoneSecOf(totalSec, splits) ?? 0;
  return (
    <Disclosure title={eventName} summary={placingText(result)} initiallyOpen={open}>
      <FactRow name="Date" value={fullDay(eventDate)} />
      {splits.map((sec, index) => (
        <FactRow
          key={index}
          name={whole ? segmentLabel(index) : `Split ${index + 1}`}
          isTime
          value={clockText(sec)}
        />
      ))}
      {roxzoneSec > 0 && <FactRow name="Roxzone" isTime value={clockText(roxzoneSec)} />}
      {splits.length === 0 && <Text variant="small">No splits were published.</Text>}
      <Button variant="secondary" label="This is my result" onPress={() => claim(result)} />
    </Disclosure>
  );
}
