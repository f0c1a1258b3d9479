import { type ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { Dock } from './Dock';
import { SheetHeading, type SheetProps } from './SheetHeading';

/** In a browser the sheet is a modal dialog: it traps focus, closes on Escape, and loads no gesture code. */
export function Sheet({ title, onClose, children, dock }: SheetProps): ReactElement {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View className="flex-1 justify-end bg-black/70">
        <div className="absolute inset-0" onClick={onClose} />
        <View className="max-h-[92%] w-full max-w-screen self-center rounded-t-md border-t border-line bg-page">
          <SheetHeading title={title} onClose={onClose} />
          <ScrollView tabIndex={0} contentContainerStyle={{ gap: 12, padding: 16, paddingTop: 0 }}>
            {children}
          </ScrollView>
          {dock ? <Dock>{dock}</Dock> : null}
        </View>
      </View>
    </Modal>
  );
}
