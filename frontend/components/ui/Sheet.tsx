import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import { type ReactElement, type ReactNode, useEffect, useId, useRef } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/hooks/shell/useTheme';
import { Coverable, useListedAsOpen } from './Coverable';
import { Dock } from './Dock';
import { InputKind } from './inputKind';
import { SheetHeading, type SheetProps } from './SheetHeading';
import { Tap } from './Tap';

cssInterop(BottomSheetTextInput, { className: 'style' });

/** Closed by our own Tap, so that the second half of the double tap that opened the sheet does not. */
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
      pressBehavior="none"
      accessible={false}
    >
      <Tap aria-hidden className="flex-1" onPress={() => close()} />
    </BottomSheetBackdrop>
  );
}

/** Keeps VoiceOver from reaching the screen behind. */
function Container({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View accessibilityViewIsModal pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, children, dock }: SheetProps): ReactElement {
  const sheet = useRef<BottomSheetModal>(null);
  // Unmounting dismisses the sheet too, which must not close whichever sheet came next.
  const mounted = useRef(false);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const id = useId();
  useListedAsOpen(id);

  useEffect(() => {
    mounted.current = true;
    sheet.current?.present();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current?.dismiss();
      return true;
    });
    return () => {
      mounted.current = false;
      back.remove();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + 16}
      keyboardBlurBehavior="restore"
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colors.page, borderRadius: 24 }}
      handleIndicatorStyle={{ backgroundColor: colors.outline }}
      onDismiss={() => mounted.current && onClose()}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <InputKind value={BottomSheetTextInput}>
          <Coverable sheetId={id}>
            <SheetHeading title={title} onClose={onClose} />
            <View className="gap-3 px-4 pb-4">{children}</View>
            {dock ? <Dock>{dock}</Dock> : null}
          </Coverable>
        </InputKind>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
