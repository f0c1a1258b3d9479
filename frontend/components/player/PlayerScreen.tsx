import { fractionDone } from '@hyrox/domain/timer/fractionDone';
import type { LiveWorkout } from '@hyrox/domain/timer/liveWorkout';
import type { Position } from '@hyrox/domain/timer/moment';
import { isRest, liftToLog, type Step } from '@hyrox/domain/timer/steps';
import { lastSetInRow, nextWork } from '@hyrox/domain/timer/stepText';
import { type ReactElement, useRef } from 'react';
import { type ScrollView, useWindowDimensions, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { PlayerState } from '@/hooks/player/usePlayerScreen';
import { Controls } from './Controls';
import { CurrentStep } from './CurrentStep';
import { GapToTarget } from './GapToTarget';
import { LiftPanel } from './LiftPanel';
import { NextStep } from './NextStep';
import { PlayerHeader } from './PlayerHeader';
import { RestRing } from './RestRing';
import { SplitsSoFar } from './SplitsSoFar';
import { StepClocks } from './StepClocks';
import { StepNotes } from './StepNotes';

/** The dock with its rest ring, and a phone's bars. */
const COVERED_PX = 290;

type Props = PlayerState & { live: LiveWorkout; position: Position; step: Step };

export function PlayerScreen({
  live,
  position,
  step,
  splits,
  trainee,
  press,
  ...player
}: Props): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const { height } = useWindowDimensions();
  const { blocks } = live;
  const { units } = trainee;
  const lift = liftToLog(blocks, step);
  const next = nextWork(blocks, lift ? lastSetInRow(lift) : step);
  const showDownTo = (y: number): void =>
    scroll.current?.scrollTo({ y: Math.max(0, y + COVERED_PX - height), animated: false });
  const dock = (
    <>
      {lift && isRest(step) && <RestRing rest={step} paused={position.status === 'paused'} />}
      <Controls
        step={step}
        position={position}
        lift={lift}
        onPress={press}
        onEnd={player.askToEnd}
      />
    </>
  );
  return (
    <Screen dock={dock} scrollRef={scroll}>
      <PlayerHeader
        title={live.logFields.title}
        fraction={fractionDone(blocks, step, trainee)}
        speaks={player.speaks}
        onToggleSpeech={player.toggleSpeech}
      />
      {player.unsaved && (
        <Notice
          warning
          message="This device’s storage is full or unavailable. The timer still runs: keep the app open until you have saved."
        />
      )}
      {lift ? (
        <LiftPanel
          key={`${lift.blockIndex}.${lift.set.itemIndex}`}
          live={live}
          lift={lift}
          trainee={trainee}
          onOpenSetEnd={showDownTo}
        />
      ) : (
        <View className="-mt-1 gap-1 px-1" onLayout={() => showDownTo(0)}>
          <StepClocks step={step} position={position} />
          <GapToTarget splits={splits} />
          <CurrentStep step={step} side={position.side} units={units} />
        </View>
      )}
      <NextStep next={next?.set.item} leads={!lift && isRest(step)} units={units} />
      <StepNotes
        block={step.block}
        item={(lift ?? (isRest(step) ? next : undefined) ?? step).set.item}
        isLastBlock={step.blockIndex === blocks.length - 1}
        units={units}
        onPress={press}
      />
      {!lift && <SplitsSoFar splits={splits} units={units} />}
    </Screen>
  );
}
