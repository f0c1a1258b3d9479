import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { type Draft, loadDraft, pushDraft } from '@/store/draft';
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

/** The answer to a request, which `asked` holds as JSON. */
interface Outcome {
  asked: string;
  draft?: Draft;
  refusal?: string;
}

/** Once the form has been still for this long, its draft is made ready, so that the tap only has to show it. */
const PREPARE_AFTER_MS = 400;

function outcomeOf(asked: string): Outcome {
  try {
    return { asked, draft: newDraft(JSON.parse(asked) as GeneratorForm['request']) };
  } catch (error) {
    return { asked, refusal: messageOf(error) };
  }
}

export function useGenerate(): Generate {
  const form = useGeneratorForm();
  const draft = useDraftActions();
  const [showsDraft, setShowsDraft] = useState(false);
  const [answered, setAnswered] = useState<Outcome>();
  const prepared = useRef<Outcome>(undefined);
  const asked = JSON.stringify(form.request);

  useEffect(() => void attempt(loadDraft), []);

  useEffect(() => {
    if (showsDraft) return undefined;
    const timer = setTimeout(() => (prepared.current = outcomeOf(asked)), PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [asked, showsDraft]);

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
    showsDraft: showsDraft && draft !== undefined,
    setShowsDraft,
    refusal: answered?.asked === asked ? answered.refusal : undefined,
    generate: () => {
      const outcome = prepared.current?.asked === asked ? prepared.current : outcomeOf(asked);
      prepared.current = undefined;
      setAnswered(outcome);
      if (!outcome.draft) return;
      pushDraft(outcome.draft);
      setShowsDraft(true);
    },
  };
}
