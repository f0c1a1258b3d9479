import { isRaceDue } from '@hyrox/domain/plan/sessionStatus';
import { sessionLabel, sessionTiming } from '@hyrox/domain/plan/todayState';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { MoveSessionSheet } from '@/components/plan/MoveSessionSheet';
import { ClosedSession } from '@/components/session/ClosedSession';
import { EnterResultButton, RaceBrief } from '@/components/session/RaceDay';
import { SessionBadges, SessionSummary } from '@/components/session/SessionSummary';
import { SessionWork } from '@/components/session/SessionWork';
import { TweakBar } from '@/components/session/TweakBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMoveSession } from '@/hooks/plan/useMoveSession';
import { useSession } from '@/hooks/session/useSession';

export default function SessionScreen(): ReactElement {
  const view = useSession(useLocalSearchParams<{ id: string }>().id);
  const move = useMoveSession();
  if (!view)
    return (
      <Screen>
        <Header back label="Session" title="Not found" />
        <EmptyState
          icon="calendar-outline"
          title="This session is not in your plan"
          message="The plan may have been rebuilt or ended."
        >
          <Button label="Go to Today" onPress={() => router.replace('/')} />
        </EmptyState>
      </Screen>
    );

  const { plan, session, workout, open } = view;
  const isRace = session.kind === 'race';
  const small = { variant: 'secondary', size: 'small', className: 'grow' } as const;
  const main = isRace ? (
    isRaceDue(session, view.today) && <EnterResultButton sessionId={session.id} />
  ) : (
    <Button label="Start" icon="play" onPress={view.start} />
  );
  return (
    <Screen dock={open && main}>
      <Header
        back
        label={sessionLabel(session)}
        title={workout.title}
        subtitle={sessionTiming(session, plan.enrollment, view.today)}
      />
      {session.status !== 'upcoming' && <ClosedSession {...view} />}
      {!isRace && (
        <Card>
          <SessionBadges {...view} />
          {workout.purpose ? <Text>{workout.purpose}</Text> : null}
          <SessionSummary {...view} />
        </Card>
      )}
      {open && (
        <View className="flex-row flex-wrap gap-2">
          {!isRace && <Button label="Edit" {...small} onPress={view.edit} />}
          {!isRace && <Button label="Move" {...small} onPress={() => move.open(session.id)} />}
          <Button label="Skip" {...small} onPress={view.skip} />
          <Button label="Mark done" {...small} onPress={view.markDone} />
        </View>
      )}
      {view.tweaks && <TweakBar tweaks={view.tweaks} />}
      {isRace ? <RaceBrief {...view} /> : <SessionWork {...view} />}
      <MoveSessionSheet {...move} />
    </Screen>
  );
}
