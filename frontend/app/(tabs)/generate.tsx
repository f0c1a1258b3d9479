import { type ReactElement } from 'react';
import { DraftView } from '@/components/generator/DraftView';
import { GeneratorFormView } from '@/components/generator/GeneratorFormView';
import { useGenerate } from '@/hooks/useGenerate';

export default function GenerateTab(): ReactElement {
  const generator = useGenerate();
  const { draft, showsDraft, setShowsDraft, form } = generator;
  if (!showsDraft || !draft) return <GeneratorFormView {...generator} />;
  return (
    <DraftView
      draft={draft}
      setExcluded={(excludedExerciseIds) => form.setLimits({ excludedExerciseIds })}
      onBack={() => setShowsDraft(false)}
    />
  );
}
