import { type Trainee } from '@hyrox/domain/athlete/trainee';
import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import { openDivision, RACE_SEASON } from '@hyrox/domain/catalog/raceStandards';
import { type Division } from '@hyrox/domain/model/plan';
import { type Item } from '@hyrox/domain/model/workout';
import { itemTarget, standInText } from '@hyrox/domain/workout/describe';
import { paceAdvice, standardText } from '@hyrox/domain/workout/guidance';
import { type ReactElement, type ReactNode } from 'react';
import { ExerciseFigure } from '@/components/figures/ExerciseFigure';
import { Fact } from '@/components/figures/Fact';
import { StationGuide } from '@/components/figures/StationGuide';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

interface Props {
  item: Item;
  trainee: Trainee;
  division?: Division;
  onClose: () => void;
  children?: ReactNode;
}

const FIGURE_SIZE = 176;

/** How to do an exercise, its cues, the race's standard, and how to scale it. */
export function ExerciseSheet({ item, trainee, division, onClose, children }: Props): ReactElement {
  const exercise = exerciseOf(item.exerciseId);
  const raced = division ?? openDivision(trainee.sex);
  const replaced = exercise.station || item.standsInFor === 'run' ? undefined : item.standsInFor;
  const standIn = standInText(item);
  const advice = paceAdvice(item, trainee);
  return (
    <Sheet title={exercise.name} onClose={onClose}>
      <ExerciseFigure exerciseId={exercise.id} size={FIGURE_SIZE} moving />
      <View className="gap-1">
        <Text variant="strong" tone="accent">
          {itemTarget(item, trainee.units)}
        </Text>
        {standIn ? (
          <Text variant="small" tone="data">
            {standIn}
          </Text>
        ) : null}
      </View>
      <Text>{exercise.instructions}</Text>
      {exercise.cues.map((cue) => (
        <View key={cue} className="flex-row gap-2">
          <Icon name="checkmark" color="accent" />
          <Text variant="strong" className="flex-1">
            {cue}
          </Text>
        </View>
      ))}
      {children}
      {exercise.station && (
        <StationGuide station={exercise.station} trainee={trainee} division={raced} />
      )}
      <Card>
        {replaced && (
          <Fact
            label={`Race standard ${RACE_SEASON}`}
            tone="data"
            text={standardText(replaced, raced, trainee)}
          />
        )}
        {advice ? <Fact label="Your pace" tone="data" text={advice} /> : null}
        <Fact label="Easier" text={exercise.easier} />
        <Fact label="Harder" text={exercise.harder} />
      </Card>
    </Sheet>
  );
}
