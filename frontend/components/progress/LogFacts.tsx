import { scoreText } from '@hyrox/domain/log/scoreText';
import { type WorkoutLog } from '@hyrox/domain/model/log';
import { type ShareStatus, type Units } from '@hyrox/domain/model/vocabulary';
import { FORMAT_LABELS } from '@hyrox/domain/text/labels';
import { capitalised } from '@hyrox/domain/text/words';
import { SHARE_TARGET_NAMES, statusAt, targetsChosen } from '@hyrox/domain/timer/shareStatus';
import { type ReactElement } from 'react';
import { LogFigures } from '@/components/logForm/LogFigures';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { FactRow } from './FactRow';

const SHARE_WORDS: Record<ShareStatus, string> = {
  none: 'Not shared',
  pending: 'Waiting to be sent',
  done: 'Recorded by the stand-in',
  failed: 'Failed, will retry',
};

export function LogFacts({ log, units }: { log: WorkoutLog; units: Units }): ReactElement {
  const { scores, notes, classFocus, averageHeartRate } = log;
  const facts = [
    ...scores.map((score) => [
      log.kind === 'race' ? 'Finish time' : FORMAT_LABELS[score.format],
      scoreText(score),
    ]),
    ...(classFocus ? [['Mostly', capitalised(classFocus)]] : []),
    ...(averageHeartRate ? [['Average heart rate', `${averageHeartRate} bpm`]] : []),
    ...targetsChosen(log).map((id) => [
      capitalised(SHARE_TARGET_NAMES[id]),
      SHARE_WORDS[statusAt(log, id)],
    ]),
  ];
  return (
    <>
      {log.asPlanned && (
        <Notice message="Marked done as planned, so these figures are estimates. Edit the log to enter what you did." />
      )}
      <LogFigures log={log} units={units} />
      {facts.length > 0 && (
        <Card dense>
          {facts.map(([name = '', value = ''], index) => (
            <FactRow key={index} name={name} value={value} />
          ))}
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
