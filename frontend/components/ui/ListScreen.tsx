import { type ReactElement, type ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { Frame, type FrameProps, useContentPadding } from './Frame';
import { View } from './View';

interface Props<T> extends FrameProps, FlatListProps<T> {
  /** A Header and whatever else scrolls away above the rows. */
  top: ReactNode;
}

/** A screen whose body is a long list. Only the rows near the viewport are mounted. */
export function ListScreen<T>({ top, dock, floating, ...list }: Props<T>): ReactElement {
  return (
    <Frame dock={dock} floating={floating}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        initialNumToRender={7}
        windowSize={7}
        ListHeaderComponent={<View className="gap-3 pb-1">{top}</View>}
        contentContainerStyle={[useContentPadding({ dock, floating }), { gap: 8 }]}
        {...list}
      />
    </Frame>
  );
}
