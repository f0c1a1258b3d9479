import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { type Block, type Item } from '@hyrox/domain/model/workout';
import { KIND_LABELS } from '@hyrox/domain/text/labels';
import { paceText } from '@hyrox/domain/athlete/units';
import { doseText, implementText } from '@hyrox/domain/workout/describe';
import { mainBlocksOf } from '@hyrox/domain/workout/items';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Reasons } from '@/components/session/Reasons';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { openLogging, skip } from '@/hooks/session/sessionActions';
import { type SessionView } from '@/hooks/session/useSession';

const EXERCISES_SHOWN = 3;

/** "4 × 8 reps · 60 kg". */
function shortTarget(item: Item, { rounds = 1, workSec }: Block, units: Units): string {
  const { exerciseId, loadKg, paceSecPerKm, effortLeads } = item;
  const dose = doseText(item) || doseText({ exerciseId, durationSec: workSec });
  const load = loadKg && implementText(exerciseId, loadKg, units);
  const pace = paceSecPerKm && !effortLeads && paceText(paceSecPerKm, units);
  return [rounds > 1 ? `${rounds} × ${dose}` : dose, load || pace].filter(Boolean).join(' · ');
}

function FirstExercises({ session, workout, trainee }: SessionView): ReactElement {
  const rows = mainBlocksOf(workout).flatMap((block) =>
    block.items.map((item) => ({
      name: exerciseOf(item.exerciseId).name,
      target: shortTarget(item, block, trainee.units),
    })),
  );
  const shown = rows.slice(0, EXERCISES_SHOWN);
  const more = rows.length > shown.length ? `${rows.length - shown.length} more · ` : '';
  return (
    <Tap
      aria-label={`${shown.map(({ name, target }) => `${name}, ${target}. `).join('')}${more}See the whole session`}
      onPress={() => router.push(`/session/${session.id}`)}
      className="min-h-11 gap-1.5 active:opacity-70"
    >
      {shown.map(({ name, target }, index) => (
        <View key={index} className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text className="shrink">{name}</Text>
          <Text variant="mono" tone="muted" className="shrink">
            {target}
          </Text>
        </View>
      ))}
      <View className="flex-row items-center gap-1">
        <Text variant="small" className="shrink">{`${more}See the whole session`}</Text>
        <Icon name="chevron-forward" size={14} color="outline" />
      </View>
    </Tap>
  );
}

/** Today's session: what it is, why today, and Start, Edit and Skip. */
export function TrainingCard(view: SessionView): ReactElement {
  const { session, workout, restorePlanned } = view;
  const isHard = session.hard && !session.tweaks?.easier;
  const why = restorePlanned
    ? 'Your own version of today’s session.'
    : (session.why ?? workout.purpose);
  const small = { variant: 'secondary', size: 'small', className: 'grow' } as const;
  return (
    <Card surface="now">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="label" tone="accent" className="shrink">
            {`${KIND_LABELS[session.kind]}${isHard ? ' · Hard' : ''}`}
          </Text>
          <Text variant="mono">{`${workout.estDurationMin} min`}</Text>
        </View>
        <Text variant="heading" level={2}>
          {workout.title}
        </Text>
        {why ? <Text variant="small">{why}</Text> : null}
      </View>
      <FirstExercises {...view} />
      <View className="gap-2">
        <Button label="Start" icon="play" onPress={view.start} />
        <View className="flex-row flex-wrap gap-2">
          <Button label="Edit" {...small} onPress={view.edit} />
          <Button label="Log it" {...small} onPress={() => openLogging(session.id)} />
          <Button label="Skip" {...small} onPress={() => skip(session.id)} />
        </View>
      </View>
      <Reasons {...view} />
    </Card>
  );
}
