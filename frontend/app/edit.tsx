import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EditorScreen } from '@/components/editor/EditorScreen';
import { MissingScreen } from '@/components/ui/MissingScreen';
import { useEditorSubject } from '@/hooks/editor/useEditorSubject';

export default function EditRoute(): ReactElement {
  const { subject, loading } = useEditorSubject();
  if (subject) return <EditorScreen subject={subject} />;
  return (
    <MissingScreen
      header={{ label: 'Editor', title: 'Edit workout' }}
      loading={loading && 'Opening the workout'}
      icon="create-outline"
      title="Workout not found"
      message="It may have been deleted, or its plan has ended."
      wayOut={{ label: 'Go to My Workouts', onPress: () => router.replace('/workouts') }}
    />
  );
}
