import { type ReactElement } from 'react';
import { Modal, ScrollView } from 'react-native';
import { Appear } from './Appear';
import { Dock } from './Dock';
import { SheetHeading, type SheetProps } from './SheetHeading';
import { View } from './View';

/** In a browser the sheet is a modal dialog: it traps focus, closes on Escape, and loads no gesture code. */
export function Sheet({ title, onClose, children, dock }: SheetProps): ReactElement {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View className="flex-1 justify-end bg-scrim">
        <div className="absolute inset-0" onClick={onClose} />
        <Appear motion="rise" style={{ maxHeight: '92%' }}>
          <View className="w-full max-w-screen shrink self-center rounded-t-lg border-2 border-b-0 border-rim bg-page">
            <SheetHeading title={title} onClose={onClose} />
            <ScrollView
              tabIndex={0}
              contentContainerStyle={{ gap: 12, padding: 16, paddingTop: 0 }}
            >
              {children}
            </ScrollView>
            {dock ? <Dock>{dock}</Dock> : null}
          </View>
        </Appear>
      </View>
    </Modal>
  );
}
