import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Coverable } from './Coverable';

/** What gestures, the keyboard and sheets need at the root of a phone app. */
export function Surfaces({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <BottomSheetModalProvider>
          <Coverable style={{ flex: 1 }}>{children}</Coverable>
        </BottomSheetModalProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
