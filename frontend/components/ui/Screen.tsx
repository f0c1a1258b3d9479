import { type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView } from 'react-native';
import { Frame, type FrameProps, useContentPadding } from './Frame';

interface Props extends FrameProps {
  /** A Header, then cards; they are spaced 12 px apart. */
  children: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({ children, scrollRef, ...frame }: Props): ReactElement {
  return (
    <Frame {...frame}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[useContentPadding(frame), { gap: 12, flexGrow: 1 }]}
      >
        {children}
      </ScrollView>
    </Frame>
  );
}
