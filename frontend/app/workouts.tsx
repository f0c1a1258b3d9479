import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { SavedWorkoutCard } from '@/components/generator/SavedWorkoutCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { Loading } from '@/components/ui/Loading';
import { SearchField } from '@/components/ui/SearchField';
import { useMyWorkouts } from '@/hooks/generator/useMyWorkouts';

function NothingShown({ loaded, count }: { loaded: boolean; count: number }): ReactElement {
  if (!loaded) return <Loading label="Loading your workouts" />;
  if (count > 0)
    return (
      <EmptyState
        icon="search"
        title="No match"
        message="Try a name, an exercise or a format, such as AMRAP."
      />
    );
  return (
    <EmptyState
      icon="bookmark-outline"
      title="No workouts yet"
      message="Save a generated workout, or write your own, and it will be here to repeat."
    >
      <Button
        label="Generate one"
        variant="secondary"
        onPress={() => router.dismissTo('/generate')}
      />
    </EmptyState>
  );
}

export default function MyWorkoutsScreen(): ReactElement {
  const { loaded, count, shown, lastResultOf, query, setQuery, ...actions } = useMyWorkouts();
  return (
    <ListScreen
      top={
        <>
          <Header back label="Saved" title="My Workouts" />
          {count > 0 && (
            <SearchField label="Search workouts" value={query} onChangeText={setQuery} />
          )}
        </>
      }
      data={shown}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <SavedWorkoutCard workout={item} lastResult={lastResultOf(item)} {...actions} />
      )}
      ListEmptyComponent={<NothingShown loaded={loaded} count={count} />}
      floating={<Fab label="New workout" onPress={() => router.push('/edit')} />}
    />
  );
}
