import { liftOf } from '@hyrox/domain/athlete/lifts';
import type { Trainee } from '@hyrox/domain/athlete/trainee';
import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import { liftOutings } from '@hyrox/domain/log/liftOutings';
import type { Split } from '@hyrox/domain/model/log';
import { setGainText, setText } from '@hyrox/domain/timer/stepText';
import type { ReactElement } from 'react';
import { FactRow } from '@/components/progress/FactRow';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

/** The lifts that went better than last time. */
export function LiftGains({
  splits,
  trainee,
}: {
  splits: readonly Split[];
  trainee: Trainee;
}): ReactElement | null {
  const gains = liftOutings(splits).flatMap((outing) => {
    const exercise = exerciseOf(outing.exerciseId);
    const last = liftOf(exercise, trainee)?.last;
    const gain = last && setGainText(outing, last, trainee.units);
    return gain
      ? { name: exercise.name, value: `${setText(exercise.id, outing, trainee.units)} (${gain})` }
      : [];
  });
  if (gains.length === 0) return null;
  return (
    <Card dense surface="done">
      <Text variant="label" tone="accent" level={2}>
        Up on last time
      </Text>
      {gains.map((gain) => (
        <FactRow key={gain.name} {...gain} />
      ))}
    </Card>
  );
}
