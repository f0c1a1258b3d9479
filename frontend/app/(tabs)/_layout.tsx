import { Tabs } from 'expo-router';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { ResumeBar } from '@/components/player/ResumeBar';
import { TabBar, TABS } from '@/components/shell/TabBar';
import { InTabs } from '@/components/ui/Frame';
import { COLORS } from '@/constants/theme';

export default function TabsLayout(): ReactElement {
  return (
    <InTabs value>
      <Tabs
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: COLORS.page } }}
        tabBar={({ state, navigation }) => (
          <View role="navigation" className="w-full max-w-screen self-center bg-page">
            {/* Today has a card of its own for it. */}
            {state.routes[state.index]?.name !== 'index' && <ResumeBar />}
            <TabBar current={state.routes[state.index]?.name} onOpen={navigation.navigate} />
          </View>
        )}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </InTabs>
  );
}
