import { type ReactElement, type ReactNode } from 'react';
import { View } from './View';

/** Controls pinned under a screen's content. */
export function Dock({ children }: { children: ReactNode }): ReactElement {
  return (
    <View testID="dock" className="gap-2 bg-page px-4 pb-3 pt-2">
      {children}
    </View>
  );
}
