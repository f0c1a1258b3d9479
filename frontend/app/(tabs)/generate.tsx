import { memo, type ReactElement } from 'react';
import { DraftView } from '@/components/generator/DraftView';
import { GeneratorFormView } from '@/components/generator/GeneratorFormView';
import { View } from '@/components/ui/View';
import { useGenerate } from '@/hooks/generator/useGenerate';

/** The form waits behind the draft, undrawn, so that going back finds it as it was left. */
const WaitingForm = memo(GeneratorFormView, (_before, { showsDraft }) => showsDraft);

export default function GenerateTab(): ReactElement {
  const generator = useGenerate();
  const { draft, showsDraft, setShowsDraft, form } = generator;
  return (
    <>
      <View aria-hidden={showsDraft} style={{ flex: 1, display: showsDraft ? 'none' : 'flex' }}>
        <WaitingForm {...generator} />
      </View>
      {showsDraft && draft && (
        <DraftView
          draft={draft}
          setExcluded={(excludedExerciseIds) => form.setLimits({ excludedExerciseIds })}
          onBack={() => setShowsDraft(false)}
        />
      )}
    </>
  );
}
