import { type Trainee } from '@hyrox/domain/athlete/trainee';
import type { WorkoutBody } from '@hyrox/domain/model/workout';
import { kitLine, kitToGather } from '@hyrox/domain/workout/kitList';
import { type ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { TimelineBar } from '@/components/workout/TimelineBar';

/** A workout at a glance: its shape, its point, the kit to gather and anything that gave way. */
export function WorkoutOverview({
  workout,
  trainee,
}: {
  workout: WorkoutBody;
  trainee: Trainee;
}): ReactElement {
  const kit = kitToGather(workout.blocks, trainee.units);
  return (
    <>
      <View className="gap-3 px-2 pb-1">
        <TimelineBar blocks={workout.blocks} trainee={trainee} />
        {workout.purpose ? <Text>{workout.purpose}</Text> : null}
        <Text variant="small">
          {kit.length > 0 ? `You need: ${kitLine(kit)}` : 'No kit needed'}
        </Text>
      </View>
      {workout.notices?.map((notice) => (
        <Notice key={notice} message={notice} />
      ))}
    </>
  );
}
