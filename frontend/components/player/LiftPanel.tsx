import { liftOf, loadForReps } from '@hyrox/domain/athlete/lifts';
import type { Trainee } from '@hyrox/domain/athlete/trainee';
import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import type { LiftSet } from '@hyrox/domain/timer/liftSets';
import type { LiveWorkout, SetFigures } from '@hyrox/domain/timer/liveWorkout';
import type { Step } from '@hyrox/domain/timer/steps';
import { lastSetInRow, nextWork, roundText, setText, stepName } from '@hyrox/domain/timer/stepText';
import { itemTarget } from '@hyrox/domain/workout/describe';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ExerciseFigure } from '@/components/figures/ExerciseFigure';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { changeSet, useLift } from '@/hooks/player/useLift';
import { SetEditor } from './SetEditor';
import { SetRow } from './SetRow';

/** A lift without a planned load starts at one that leaves this many reps in hand. */
const FIRST_REPS_LEFT = 3;

interface Props {
  live: LiveWorkout;
  lift: Step;
  trainee: Trainee;
  /** Where the open set ends, down the screen's content, so that it can be kept in view. */
  onOpenSetEnd: (y: number) => void;
}

/** A lift as its sets: the finished ones, the open one with its steppers, and those to come. */
export function LiftPanel({ live, lift, trainee, onOpenSetEnd }: Props): ReactElement {
  const { sets, lastSets, weightsKg } = useLift(live, lift, trainee);
  const [correctedRound, setCorrectedRound] = useState<number>();
  const { item, round } = lift.set;
  const [open, last] = [sets[round - 1], lastSets[round - 1]];
  const { exerciseId, reason, rampSets = [], reps = 1 } = item;
  const { units } = trainee;
  const exercise = exerciseOf(exerciseId);
  const oneRepMaxKg = liftOf(exercise, trainee)?.oneRepMaxKg;
  const corrected = sets.find((set) => set.round === correctedRound);
  const next = nextWork(live.blocks, lastSetInRow(lift));
  const close = (): void => setCorrectedRound(undefined);

  const rowOf = (set: LiftSet): ReactElement => (
    <SetRow
      key={set.round}
      {...set}
      exerciseId={exerciseId}
      last={lastSets[set.round - 1]}
      units={units}
      onOpen={setCorrectedRound}
    />
  );

  const editorOf = (set: LiftSet, onChange: (figures: SetFigures) => void): ReactElement => (
    <SetEditor
      set={set}
      exercise={exercise}
      weightsKg={weightsKg}
      usualKg={oneRepMaxKg && loadForReps(oneRepMaxKg, reps, FIRST_REPS_LEFT)}
      units={units}
      onChange={onChange}
    />
  );

  return (
    <>
      <View className="flex-row items-center gap-3 px-1">
        <View aria-live="polite" className="flex-1 gap-0.5">
          <Text variant="label">{roundText(lift)}</Text>
          <Text variant="title" level={2}>
            {exercise.name}
          </Text>
          {next && <Text variant="small">Then {stepName(next)}</Text>}
        </View>
        <ExerciseFigure moving exerciseId={exerciseId} size={68} />
      </View>
      <Card dense surface="tint" className="!gap-0.5">
        <Text variant="smallStrong" tone="accent">
          {itemTarget(item, units)}
        </Text>
        {reason ? <Text variant="small">{reason}</Text> : null}
        {rampSets.length > 0 && round === 1 && (
          <Text variant="small" tone="ink">
            Ramp up first: {rampSets.map((set) => setText(exerciseId, set, units)).join(', ')}
          </Text>
        )}
      </Card>
      <View
        className="-mt-1.5 gap-1.5"
        onLayout={({ nativeEvent: { layout } }) => onOpenSetEnd(layout.y + layout.height)}
      >
        {sets.slice(0, round - 1).map(rowOf)}
        <Card dense surface="now" className="!gap-2 !px-2.5">
          <Text variant="strong" level={3} className="px-1">
            Set {round}
            {last && <Text variant="small">{`  last ${setText(exerciseId, last, units)}`}</Text>}
          </Text>
          {open && editorOf(open, changeSet)}
        </Card>
      </View>
      <View className="-mt-1.5 gap-1.5">{sets.slice(round).map(rowOf)}</View>
      {corrected && (
        <Sheet
          title={`${exercise.name}, set ${corrected.round}`}
          onClose={close}
          dock={<Button label="Done" onPress={close} />}
        >
          {editorOf(corrected, (figures) => changeSet(figures, corrected.round))}
        </Sheet>
      )}
    </>
  );
}
