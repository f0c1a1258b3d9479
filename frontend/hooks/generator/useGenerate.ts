import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { loadDraft, pushDraft } from '@/store/draft';
import { attempt, messageOf } from '@/utils/feedback';
import { type DraftActions, newDraft, useDraftActions } from './useDraftActions';
import { type GeneratorForm, useGeneratorForm } from './useGeneratorForm';

export interface Generate {
  form: GeneratorForm;
  draft?: DraftActions;
  showsDraft: boolean;
  setShowsDraft: (shows: boolean) => void;
  /** Why the last request could not be met. */
  refusal?: string;
  generate: () => void;
}

const SEED_RANGE = 2 ** 30;

export function useGenerate(): Generate {
  const form = useGeneratorForm();
  const draft = useDraftActions(form.asked.ease);
  const [showsDraft, setShowsDraft] = useState(false);
  const [refused, setRefused] = useState<{ asked: string; message: string }>();
  const { sparedJoints, excludedExerciseIds } = form.trainee;
  const asked = JSON.stringify([form.asked, sparedJoints, excludedExerciseIds]);

  useEffect(() => void attempt(loadDraft), []);

  // The draft takes the form's place within the tab, so Android's Back is told to undo that.
  useFocusEffect(
    useCallback(() => {
      if (!showsDraft || Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        setShowsDraft(false);
        return true;
      });
      return () => listener.remove();
    }, [showsDraft]),
  );

  function generate(): void {
    try {
      const seed = Math.floor(Math.random() * SEED_RANGE);
      pushDraft(newDraft({ ...form.asked, seed }, form.trainee));
      setShowsDraft(true);
    } catch (error) {
      setRefused({ asked, message: messageOf(error) });
    }
  }

  return {
    form,
    draft,
    showsDraft: showsDraft && draft !== undefined,
    setShowsDraft,
    refusal: refused?.asked === asked ? refused.message : undefined,
    generate,
  };
}
