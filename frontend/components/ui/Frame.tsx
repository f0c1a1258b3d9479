import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAvoidsKeyboard } from '@/hooks/shell/useAvoidsKeyboard';
import { Dock } from './Dock';
import { ToastFloor } from './ToastFloor';

/** True under the tab bar's navigator, where the bar keeps content clear of the home indicator. */
export const InTabs = createContext(false);

export interface FrameProps {
  /** Buttons pinned at the bottom, above the keyboard. */
  dock?: ReactNode;
  /** A Fab. The content leaves room for it. */
  floating?: ReactNode;
}

const FAB_ROOM = 80;

export function contentPadding(floating: ReactNode): { padding: number; paddingBottom: number } {
  return { padding: 16, paddingBottom: 24 + (floating ? FAB_ROOM : 0) };
}

/** The page around a screen that lays out its own content. Most screens use Screen or ListScreen. */
export function Frame({
  dock,
  floating,
  children,
}: FrameProps & { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const avoidsKeyboard = useAvoidsKeyboard();
  const inTabs = useContext(InTabs);
  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: inTabs ? 0 : insets.bottom }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        enabled={avoidsKeyboard}
        className="w-full max-w-screen flex-1 self-center"
      >
        {children}
        <ToastFloor lift={floating ? FAB_ROOM : 0} />
        {dock ? <Dock>{dock}</Dock> : null}
      </KeyboardAvoidingView>
      {floating}
    </View>
  );
}
