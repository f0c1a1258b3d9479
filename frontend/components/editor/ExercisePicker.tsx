import { equipmentText, searchExercises } from '@hyrox/domain/catalog/searchExercises';
import type { Exercise } from '@hyrox/domain/model/exercise';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';

/** A sheet scrolls as a whole, so the list comes a page at a time. */
const PAGE = 12;
/** The sheet keeps its height as results thin out, so that the search box stays under the thumb. */
const SHARE_OF_HEIGHT = 0.85;

export function ExercisePicker({ onPick }: { onPick: (exercise: Exercise) => void }): ReactElement {
  const [query, setQuery] = useState('');
  const [count, setCount] = useState(PAGE);
  const { height } = useWindowDimensions();
  const found = searchExercises(query);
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
        <Card
          key={exercise.id}
          dense
          label={`${exercise.name}, ${equipmentText(exercise)}`}
          onPress={() => onPick(exercise)}
        >
          <View>
            <Text variant="strong">{exercise.name}</Text>
            <Text variant="small">{equipmentText(exercise)}</Text>
          </View>
        </Card>
      ))}
      {found.length === 0 && (
        <Text tone="muted">
          No exercise matches. Try one word, such as “squat” or “kettlebell”.
        </Text>
      )}
      {found.length > count && (
        <Button
          variant="quiet"
          size="small"
          label={`Show more (${found.length - count} left)`}
          onPress={() => setCount(count + 3 * PAGE)}
        />
      )}
    </View>
  );
}
