import { canMoveTo } from '@hyrox/domain/plan/moveSession';
import { isCommitment, isMissed, isOpen } from '@hyrox/domain/plan/sessionStatus';
import { sessionLabel, sessionTiming } from '@hyrox/domain/plan/todayState';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { SendToWatch } from '@/components/files/SendToWatch';
import { MoveSessionSheet } from '@/components/plan/MoveSessionSheet';
import { ClosedSession } from '@/components/session/ClosedSession';
import { Reasons } from '@/components/session/Reasons';
import { SessionBadges, SessionSummary } from '@/components/session/SessionSummary';
import { SessionWork } from '@/components/session/SessionWork';
import { TweakBar } from '@/components/session/TweakBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Header } from '@/components/ui/Header';
import { ListCard } from '@/components/ui/ListCard';
import { MissingScreen } from '@/components/ui/MissingScreen';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useMoveSession } from '@/hooks/plan/useMoveSession';
import { move } from '@/hooks/session/sessionActions';
import { sessionChoices } from '@/hooks/session/sessionChoices';
import { type SessionView, useSession } from '@/hooks/session/useSession';

/** A missed session was fitted to its own day, so it is moved to today before it is played. */
function mainAction({ plan, session, today, start }: SessionView): ReactElement | false {
  if (!isMissed(session, today)) return <Button label="Start" icon="play" onPress={start} />;
  return (
    canMoveTo(plan, session, today) && (
      <Button
        label="Move it to today"
        icon="arrow-forward"
        onPress={() => move(session.id, today)}
      />
    )
  );
}

export default function SessionScreen(): ReactElement {
  const view = useSession(useLocalSearchParams<{ id: string }>().id);
  const moving = useMoveSession();
  if (!view)
    return (
      <MissingScreen
        header={{ label: 'Session', title: 'Not found' }}
        icon="calendar-outline"
        title="This session is not in your plan"
        message="The plan may have changed or ended."
        wayOut={{ label: 'Go to Today', onPress: () => router.replace('/') }}
      />
    );

  const { plan, session, workout, open, today } = view;
  const isRace = session.kind === 'race';
  const isPlayed = !isRace && !isCommitment(session);
  return (
    <Screen dock={open && isPlayed && mainAction(view)}>
      <Header
        back
        label={sessionLabel(session)}
        title={workout.title}
        subtitle={sessionTiming(session, plan.enrollment, today)}
      />
      {!isOpen(session) && <ClosedSession {...view} />}
      {!isRace && (
        <Card>
          <SessionBadges {...view} />
          {workout.purpose ? <Text>{workout.purpose}</Text> : null}
          {session.why && !view.restorePlanned ? <Text variant="small">{session.why}</Text> : null}
          {isPlayed && <SessionSummary {...view} />}
          <Reasons {...view} />
        </Card>
      )}
      {open && (
        <View className="flex-row flex-wrap gap-1.5">
          {isPlayed && <Chip label="Edit" onPress={view.edit} />}
          {sessionChoices(plan, session, moving.open).map(({ label, act }) => (
            <Chip key={label} label={label} onPress={act} />
          ))}
          {isPlayed && <SendToWatch day={session.scheduledDate} workout={workout} />}
        </View>
      )}
      {isRace && open && (
        <ListCard
          icon="flag"
          title="Race card"
          detail="Your targets, loads, warm-up and checklist"
          onPress={() => router.push({ pathname: '/race-week', params: { sessionId: session.id } })}
        />
      )}
      {isPlayed && <SessionWork {...view} />}
      {view.tweaks && <TweakBar tweaks={view.tweaks} isToday={session.scheduledDate === today} />}
      <MoveSessionSheet {...moving} />
    </Screen>
  );
}
