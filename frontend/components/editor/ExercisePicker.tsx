import { isOwnExercise } from '@hyrox/domain/catalog/ownExercises';
import { equipmentText, searchExercises } from '@hyrox/domain/catalog/searchExercises';
import type { Exercise } from '@hyrox/domain/model/exercise';
import { searchForm } from '@hyrox/domain/text/words';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { ShowMore } from '@/components/ui/ShowMore';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { MAX_OWN_NAME_LENGTH, useOwnExercises } from '@/hooks/editor/useOwnExercises';
import { Problem } from './Problem';

/** A sheet scrolls as a whole, so the list comes a page at a time. */
const PAGE = 12;
/** The sheet keeps its height as results thin out, so that the search box stays under the thumb. */
const SHARE_OF_HEIGHT = 0.85;

const MEASURES = [
  ['reps', 'Count reps'],
  ['distanceM', 'By distance'],
  ['durationSec', 'By time'],
] as const;

export function ExercisePicker({ onPick }: { onPick: (exercise: Exercise) => void }): ReactElement {
  const [query, setQuery] = useState('');
  const [count, setCount] = useState(PAGE);
  const { height } = useWindowDimensions();
  const own = useOwnExercises();
  const found = searchExercises(query, own.exercises);
  const name = query.trim();
  const isNew = name !== '' && !found.some((each) => searchForm(each.name) === searchForm(name));
  return (
    <View className="gap-2" style={{ minHeight: height * SHARE_OF_HEIGHT }}>
      <SearchField
        label="Search exercises"
        value={query}
        onChangeText={(text) => {
          setQuery(text);
          setCount(PAGE);
        }}
      />
      {found.slice(0, count).map((exercise) => (
        <View key={exercise.id} className="flex-row items-center">
          <Card
            dense
            className="flex-1"
            label={`${exercise.name}, ${equipmentText(exercise)}`}
            onPress={() => onPick(exercise)}
          >
            <View>
              <Text variant="strong">{exercise.name}</Text>
              <Text variant="small">{equipmentText(exercise)}</Text>
            </View>
          </Card>
          {isOwnExercise(exercise.id) && (
            <IconButton
              label={`Forget ${exercise.name}`}
              icon="trash-outline"
              onPress={() => own.forget(exercise)}
            />
          )}
        </View>
      ))}
      {found.length === 0 && (
        <Text tone="muted">
          No exercise matches. Try one word, such as “squat”, or add it below.
        </Text>
      )}
      <ShowMore left={found.length - count} onPress={() => setCount(count + 3 * PAGE)} />
      {isNew && (
        <Card surface="inset">
          <Text variant="strong">{`Add “${name}” as your own exercise`}</Text>
          {name.length > MAX_OWN_NAME_LENGTH ? (
            <Problem message={`Keep its name to ${MAX_OWN_NAME_LENGTH} characters.`} />
          ) : (
            <View className="flex-row flex-wrap gap-2">
              {MEASURES.map(([measure, label]) => (
                <Button
                  key={measure}
                  label={label}
                  variant="secondary"
                  size="small"
                  onPress={() => own.add(name, measure, onPick)}
                />
              ))}
            </View>
          )}
        </Card>
      )}
    </View>
  );
}
