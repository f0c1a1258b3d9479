// @gorhom/bottom-sheet as its source behaves: a sheet is drawn by the provider, beside the
// screens and outside their contexts, and dismissing it calls `onDismiss`.
import { Fragment, useEffect, useId, useImperativeHandle, useState } from 'react';
import { create } from 'zustand';

const useDrawn = create(() => ({}));

export function BottomSheetModalProvider({ children }) {
  const sheets = Object.entries(useDrawn());
  return (
    <>
      {children}
      {sheets.map(([id, content]) => (
        <Fragment key={id}>{content}</Fragment>
      ))}
    </>
  );
}

export function BottomSheetModal({ ref, children, onDismiss }) {
  const id = useId();
  const [presented, setPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setPresented(true),
    dismiss() {
      setPresented(false);
      onDismiss();
    },
  }));
  useEffect(() => useDrawn.setState({ [id]: presented && children }), [id, presented, children]);
  useEffect(() => () => useDrawn.setState({ [id]: false }), [id]);
  return null;
}
