import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';

interface Props {
  label: string;
  detail?: string;
  text: string;
  onChange: (text: string) => void;
  /** Shown once the field is left, so that half-typed times raise no alarm. */
  problem?: string;
  /** A figure after the field, such as the race clock. */
  after?: string;
  highlighted?: boolean;
}

/** One segment's time as a compact row. A number pad has no colon, so its dot or comma is read as one. */
export function TimeRow(props: Props): ReactElement {
  const { label, detail, text, onChange, problem, after, highlighted = false } = props;
  const [focused, setFocused] = useState(false);
  const shownProblem = focused ? undefined : problem;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-end gap-x-3">
        <View className="min-w-[6rem] flex-1">
          <Text variant="smallStrong" tone={highlighted ? 'data' : 'ink'}>
            {label}
          </Text>
          {detail ? <Text variant="small">{detail}</Text> : null}
        </View>
        <Input
          aria-label={`${label} time`}
          inputMode="decimal"
          maxLength={8}
          selectTextOnFocus
          placeholder="m:ss"
          value={text}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          className={`w-[4.5rem] border bg-raised px-1 text-center ${shownProblem ? 'border-warning' : 'border-transparent'}`}
        />
        {after !== undefined && (
          <Text variant="small" className="min-w-[3.5rem] text-right">
            {after}
          </Text>
        )}
      </View>
      {shownProblem ? (
        <Text variant="small" tone="warning" role="alert">
          {shownProblem}
        </Text>
      ) : null}
    </View>
  );
}
