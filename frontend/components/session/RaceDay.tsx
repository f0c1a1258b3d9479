import { WALL_BALL_TARGET_M } from '@hyrox/domain/catalog/raceStandards';
import { STATION_IDS } from '@hyrox/domain/model/vocabulary';
import { RACE_PART_LABELS } from '@hyrox/domain/text/labels';
import { raceLoadText, raceWorkText } from '@hyrox/domain/workout/guidance';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { BlockList } from '@/components/workout/BlockList';
import { type SessionView } from '@/hooks/session/useSession';
import { PacePlanCard } from './PacePlanCard';

export function EnterResultButton({
  sessionId,
  variant,
}: {
  sessionId: string;
  variant?: 'secondary';
}): ReactElement {
  return (
    <Button
      label="Enter your result"
      variant={variant}
      icon="trophy"
      onPress={() => router.push({ pathname: '/race-result', params: { sessionId } })}
    />
  );
}

function Loads({ plan, profile }: SessionView): ReactElement {
  const { division } = plan.enrollment;
  const stations = STATION_IDS.filter((id) => division.relayLegs?.includes(id) ?? true);
  return (
    <View className="rounded-md bg-card px-4 py-2">
      {stations.map((station) => (
        <View key={station} accessible className="flex-row flex-wrap justify-between gap-x-3 py-2">
          <Text variant="strong" className="shrink">
            {RACE_PART_LABELS[station]}
            <Text tone="muted">{`  ${raceWorkText(station)}`}</Text>
          </Text>
          <Text variant="strong" tone="accent" className="shrink">
            {raceLoadText(station, division, profile)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** What to have in hand at the venue: the warm-up, the pace plan and the division's loads. */
export function RaceBrief(view: SessionView): ReactElement {
  const warmUp = view.workout.blocks.filter((block) => block.role === 'warmup');
  return (
    <>
      {warmUp.length > 0 && (
        <Section
          title="Before the start"
          hint="Finish the warm-up about 15 minutes before your wave."
        >
          <BlockList
            blocks={warmUp}
            trainee={view.profile}
            division={view.plan.enrollment.division}
          />
          <Button
            label="Start the warm-up"
            icon="play"
            variant="secondary"
            onPress={view.startWarmUp}
          />
        </Section>
      )}
      <Section
        title="Your loads"
        hint={`Sled loads include the sled. The wall-ball target is ${WALL_BALL_TARGET_M[view.profile.sex].toFixed(2)} m.`}
      >
        <Loads {...view} />
      </Section>
      <Section title="Pace plan">
        <PacePlanCard enrollmentId={view.plan.enrollment.id} segments={view.raceSplits} />
      </Section>
    </>
  );
}
