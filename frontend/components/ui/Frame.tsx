import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from './AboveKeyboard';
import { Dock } from './Dock';
import { ToastFloor } from './ToastFloor';
import { View } from './View';

/** How much of the screen's foot the tab bar floats over, home indicator included. Zero outside the tabs. */
export const TabBarRoom = createContext(0);

export interface FrameProps {
  /** Buttons pinned at the bottom, above the keyboard and the tab bar. */
  dock?: ReactNode;
  /** A Fab. The content leaves room for it. */
  floating?: ReactNode;
}

const FAB_ROOM = 88;

/** How much of the scrolling content's foot is under something that floats. */
function useCoveredPx({ dock, floating }: FrameProps): number {
  const tabBarRoom = useContext(TabBarRoom);
  return (dock ? 0 : tabBarRoom) + (floating ? FAB_ROOM : 0);
}

export function useContentPadding(frame: FrameProps): ViewStyle {
  return { padding: 16, paddingBottom: 24 + useCoveredPx(frame) };
}

/** The page around a screen that lays out its own content. Most screens use Screen or ListScreen. */
export function Frame({ children, ...frame }: FrameProps & { children: ReactNode }): ReactElement {
  const { dock, floating } = frame;
  const insets = useSafeAreaInsets();
  const tabBarRoom = useContext(TabBarRoom);
  const coveredPx = useCoveredPx(frame);
  const underDockPx = dock ? tabBarRoom : 0;
  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: tabBarRoom ? underDockPx : insets.bottom }}
    >
      <AboveKeyboard>
        <View className="w-full max-w-screen flex-1 self-center">
          {children}
          <ToastFloor lift={coveredPx} />
          {dock ? <Dock>{dock}</Dock> : null}
        </View>
      </AboveKeyboard>
      {floating}
    </View>
  );
}
