import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View, type ViewStyle } from 'react-native';
import { create } from 'zustand';

/** The ids of the open sheets, the topmost last. */
const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

export function useListedAsOpen(id: string): void {
  useEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((open) => open !== id) }));
  }, [id]);
}

interface Props {
  /** The sheet that this is the content of. The screens belong to none. */
  sheetId?: string;
  style?: ViewStyle;
  children: ReactNode;
}

/** Hides its content from screen readers while a sheet is over it. Android has no modal views. */
export function Coverable({ sheetId, style, children }: Props): ReactElement {
  const isCovered = useOpenSheets(({ ids }) => ids.at(-1) !== sheetId);
  return (
    // Were it flattened away while uncovered, covering it would remount the native views inside.
    <View aria-hidden={isCovered} collapsable={false} style={style}>
      {children}
    </View>
  );
}
