import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Coverable } from './Coverable';

/** What gestures and sheets need at the root of a phone app. */
export function Surfaces({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <BottomSheetModalProvider>
        <Coverable style={{ flex: 1 }}>{children}</Coverable>
      </BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}
