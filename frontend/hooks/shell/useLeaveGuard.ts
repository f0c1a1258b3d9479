import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { ask } from '@/utils/feedback';
import { goBack } from '@/utils/navigation';

/** Asks before a screen with unsaved changes is left. Returns the way out that does not ask, for after a save. */
export function useLeaveGuard(dirty: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  useEffect(() => {
    if (!dirty) return undefined;
    // The iOS swipe back cannot be held up by a question.
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [dirty, navigation]);

  useEffect(() => {
    if (!dirty) return undefined;
    return navigation.addListener('beforeRemove', async (event) => {
      if (released.current) return;
      event.preventDefault();
      const discard = await ask({
        title: 'Discard your changes?',
        message: 'They have not been saved.',
        choices: [{ label: 'Discard', value: true, variant: 'danger' }],
        cancel: 'Keep editing',
      });
      if (!discard) return;
      onDiscard?.();
      navigation.dispatch(event.data.action);
    });
  }, [dirty, navigation, onDiscard]);

  return () => {
    released.current = true;
    goBack();
  };
}
