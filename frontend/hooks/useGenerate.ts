import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { loadDraft } from '@/store/draft';
import { attempt, messageOf } from '@/utils/feedback';
import { type DraftActions, generateDraft, useDraftActions } from './useDraftActions';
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

export function useGenerate(): Generate {
  const form = useGeneratorForm();
  const draft = useDraftActions();
  const [showsDraft, setShowsDraft] = useState(false);
  const [refused, setRefused] = useState<{ message: string; request: string }>();
  const request = JSON.stringify(form.request);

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

  return {
    form,
    draft,
    showsDraft,
    setShowsDraft,
    refusal: refused?.request === request ? refused.message : undefined,
    generate: () => {
      try {
        generateDraft(form.request);
        setShowsDraft(true);
      } catch (error) {
        setRefused({ message: messageOf(error), request });
      }
    },
  };
}
