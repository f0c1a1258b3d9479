import { Tabs } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumeBar } from '@/components/player/ResumeBar';
import { TAB_BAR_PX, TabBar, TABS } from '@/components/shell/TabBar';
import { TabBarRoom } from '@/components/ui/Frame';

const LEAST_GAP_PX = 10;

export default function TabsLayout(): ReactElement {
  const gapPx = Math.max(useSafeAreaInsets().bottom, LEAST_GAP_PX);
  const [resumeBarPx, setResumeBarPx] = useState(0);
  return (
    <TabBarRoom value={gapPx + TAB_BAR_PX + resumeBarPx}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => {
          const current = state.routes[state.index]?.name;
          return (
            <View
              role="navigation"
              pointerEvents="box-none"
              className="absolute bottom-0 w-full max-w-screen self-center"
              style={{ paddingBottom: gapPx }}
            >
              {/* Content scrolls in behind the bar, and does not come out again in the gap below it. */}
              <View
                className="absolute inset-x-0 bottom-0 bg-page"
                style={{ height: gapPx + TAB_BAR_PX / 2 }}
              />
              <View onLayout={({ nativeEvent }) => setResumeBarPx(nativeEvent.layout.height)}>
                {/* Today has a card of its own for it. */}
                {current !== 'index' && <ResumeBar />}
              </View>
              <TabBar current={current} onOpen={navigation.navigate} />
            </View>
          );
        }}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </TabBarRoom>
  );
}
