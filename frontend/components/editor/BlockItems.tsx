import type { Trainee } from '@hyrox/domain/athlete/trainee';
import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import { itemTarget } from '@hyrox/domain/workout/describe';
import { type EditedBlock } from '@hyrox/domain/workout/edits';
import { overrunsClock } from '@hyrox/domain/workout/estimate';
import { asPlayed } from '@hyrox/domain/workout/items';
import type { WorkoutProblem } from '@hyrox/domain/workout/validate';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { ItemSheet } from './ItemSheet';
import { messageFor, Problem } from './Problem';

interface Props {
  block: EditedBlock;
  trainee: Trainee;
  problems: readonly WorkoutProblem[];
  onChange: (block: EditedBlock) => void;
}

export function BlockItems({ block, trainee, problems, onChange }: Props): ReactElement {
  const [editing, setEditing] = useState<number>();
  return (
    <View className="gap-2">
      {block.items.map((item, index) => {
        const { name } = exerciseOf(item.exerciseId);
        const target = itemTarget(asPlayed(item, block), trainee.units);
        return (
          <View key={index} className="gap-1">
            <Card
              dense
              surface="inset"
              label={`Edit ${name}, ${target}`}
              onPress={() => setEditing(index)}
              className="flex-row items-center"
            >
              <View className="flex-1">
                <Text variant="strong">{name}</Text>
                {target ? <Text variant="small">{target}</Text> : null}
              </View>
              <Icon name="pencil" size={16} />
            </Card>
            {editing === undefined && (
              <Problem message={problems.find(({ itemIndex }) => itemIndex === index)?.message} />
            )}
            {overrunsClock(item, block, trainee) && (
              <Text variant="small" tone="data">
                {`This will probably take you more than the ${block.format === 'emom' ? 'minute' : 'work time'}.`}
              </Text>
            )}
          </View>
        );
      })}
      <Problem message={messageFor(problems, 'items')} />
      <Button
        label="Add exercise"
        icon="add"
        variant="secondary"
        size="small"
        onPress={() => setEditing(block.items.length)}
      />
      {editing !== undefined && (
        <ItemSheet
          block={block}
          firstIndex={editing}
          trainee={trainee}
          problems={problems}
          onChange={(items) => onChange({ ...block, items })}
          onClose={() => setEditing(undefined)}
        />
      )}
    </View>
  );
}
