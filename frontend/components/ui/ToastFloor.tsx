import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef } from 'react';
import { View } from 'react-native';
import { useFeedback } from '@/utils/feedback';

/** Marks where the open screen's pinned controls begin, so that a toast never covers them. */
export function ToastFloor({ lift }: { lift: number }): ReactElement {
  const toast = useFeedback((state) => state.toast);
  const mark = useRef<View>(null);
  useFocusEffect(
    useCallback(() => {
      if (!toast) return;
      // A screen that waits hidden behind another measures as zero.
      mark.current?.measureInWindow((_, y) => y > 0 && useFeedback.setState({ floorY: y - lift }));
    }, [toast, lift]),
  );
  return <View ref={mark} collapsable={false} />;
}
