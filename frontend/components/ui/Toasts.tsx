import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { dismissToast, useFeedback } from '@/utils/feedback';
import { Appear } from './Appear';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const BRIEF_MS = 3500;
/** Long enough to read an error, or to reach for Undo. */
const LONG_MS = 7000;

export function Toasts(): ReactElement | null {
  const toast = useFeedback((state) => state.toast);
  const floorY = useFeedback((state) => state.floorY);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      dismissToast,
      toast.action || toast.tone === 'error' ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const failed = toast.tone === 'error';
  return (
    <View
      className="absolute inset-x-4 top-0 z-[10000] items-center justify-end pb-2"
      pointerEvents="box-none"
      style={{ height: floorY ?? '80%' }}
    >
      <Appear key={message} motion="rise" style={{ width: '100%', maxWidth: 528 }}>
        <View
          role={failed ? 'alert' : 'status'}
          pointerEvents={action ? 'auto' : 'none'}
          className="min-h-14 flex-row items-center gap-3 rounded-md border-2 border-b-4 border-outline bg-card py-1 pl-4 pr-2"
        >
          <Icon
            name={failed ? 'alert-circle' : 'checkmark-circle'}
            color={failed ? 'warning' : 'accent'}
          />
          <Text variant="small" tone="ink" className="flex-1 py-2">
            {message}
          </Text>
          {action && (
            <Button
              label={action.label}
              variant="quiet"
              size="small"
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
            />
          )}
        </View>
      </Appear>
    </View>
  );
}
