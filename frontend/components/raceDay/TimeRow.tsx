import { clockText, parseClock } from '@hyrox/domain/text/time';
import { type ReactElement, useState } from 'react';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

interface Props {
  label: string;
  detail?: string;
  /** Null when empty, and NaN for text that cannot be read. */
  sec: number | null;
  onChange: (sec: number | null) => void;
  /** Shown once the field is left, so that half-typed times raise no alarm. */
  problem?: string;
  /** A figure after the field, such as the race clock. */
  after?: string;
  highlighted?: boolean;
}

const USUAL_SEGMENT_SEC = 5 * 60;

const read = (text: string): number | null =>
  text.trim() === '' ? null : (parseClock(text, USUAL_SEGMENT_SEC) ?? NaN);

/** One segment's time as a compact row. Once left, it shows the time as it was read. */
export function TimeRow(props: Props): ReactElement {
  const { label, detail, sec, onChange, problem, after, highlighted = false } = props;
  const [typed, setTyped] = useState('');
  const [focused, setFocused] = useState(false);
  const stored = sec === null ? '' : clockText(sec);
  const text = focused || Number.isNaN(sec) ? typed : stored;
  const shownProblem = focused ? undefined : problem;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-end gap-x-3">
        <View className="min-w-[5rem] flex-1">
          <Text variant="smallStrong" tone={highlighted ? 'data' : 'ink'}>
            {label}
          </Text>
          {detail ? <Text variant="small">{detail}</Text> : null}
        </View>
        <Input
          figures
          aria-label={`${label} time`}
          inputMode="decimal"
          maxLength={12}
          selectTextOnFocus
          placeholder="m:ss"
          invalid={shownProblem !== undefined}
          value={text}
          onChangeText={(next) => {
            setTyped(next);
            onChange(read(next));
          }}
          onFocus={() => {
            setTyped(text);
            setFocused(true);
          }}
          onBlur={() => setFocused(false)}
          className="w-[4.75rem] px-1 text-center"
        />
        {after !== undefined && (
          <Text variant="mono" tone="muted" className="min-w-[4rem] text-right">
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
