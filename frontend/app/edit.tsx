import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EditorScreen } from '@/components/editor/EditorScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { useEditorSubject } from '@/hooks/editor/useEditorSubject';

export default function EditRoute(): ReactElement {
  const { subject, loading } = useEditorSubject();
  if (subject) return <EditorScreen subject={subject} />;
  return (
    <Screen>
      <Header back label="Editor" title="Edit workout" />
      {loading ? (
        <Loading label="Opening the workout" />
      ) : (
        <EmptyState
          icon="create-outline"
          title="Workout not found"
          message="It may have been deleted, or its plan has ended."
        >
          <Button label="Go to My Workouts" onPress={() => router.replace('/workouts')} />
        </EmptyState>
      )}
    </Screen>
  );
}
