import { totalDistanceText } from '@hyrox/domain/athlete/units';
import { type WorkoutLog } from '@hyrox/domain/model/log';
import { type ShareStatus, type Units } from '@hyrox/domain/model/vocabulary';
import { FORMAT_LABELS } from '@hyrox/domain/text/labels';
import { clockText } from '@hyrox/domain/text/time';
import { scoreText } from '@hyrox/domain/timer/scoreText';
import { type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { FigureStrip } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { FactRow } from './FactRow';

const SHARE_WORDS: Record<ShareStatus, string> = {
  none: 'Not shared',
  pending: 'Waiting to be sent',
  done: 'Recorded by the stand-in',
  failed: 'Failed, will retry',
};

export function LogFacts({ log, units }: { log: WorkoutLog; units: Units }): ReactElement {
  const { activeSec, totalDistanceM, rpe, scores, notes, shareStatus } = log;
  return (
    <>
      <Card>
        <FigureStrip
          figures={[
            { value: clockText(activeSec), caption: 'Time', tone: 'accent' },
            { value: totalDistanceText(totalDistanceM, units), caption: 'Distance' },
            { value: rpe ? `${rpe}/10` : '–', caption: 'RPE' },
          ]}
        />
      </Card>
      {(scores.length > 0 || shareStatus !== 'none') && (
        <Card dense>
          {scores.map((score) => (
            <FactRow
              key={score.blockOrder}
              name={log.kind === 'race' ? 'Finish time' : FORMAT_LABELS[score.format]}
              value={scoreText(score)}
            />
          ))}
          <FactRow name="Sharing" value={SHARE_WORDS[shareStatus]} />
        </Card>
      )}
      {notes ? (
        <Card>
          <Text variant="label">Notes</Text>
          <Text>{notes}</Text>
        </Card>
      ) : null}
    </>
  );
}
