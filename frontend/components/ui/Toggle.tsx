import { type ReactElement } from 'react';
import { feelTap } from '@/utils/taps';
import { Tap } from './Tap';
import { Text } from './Text';
import { View } from './View';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, since the platform's own is under 44 px tall. */
export function Toggle({ label, hint, value, onChange }: Props): ReactElement {
  return (
    <Tap
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => {
        feelTap();
        void onChange(!value);
      }}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </View>
      <View className={`h-7 w-12 rounded-full p-1 ${value ? 'items-end bg-accent' : 'bg-outline'}`}>
        <View className="h-5 w-5 rounded-full bg-page" />
      </View>
    </Tap>
  );
}
