import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

/** Each press of "More" adds this many. */
const STEP = 20;

interface Props {
  title: string;
  /** How many are shown before "More" is pressed. */
  first: number;
  /** Shown when there are no rows. */
  none: string;
  rows: readonly ReactElement[];
  /** More match than are in `rows`. */
  cutShort?: boolean;
}

export function ResultGroup({ title, first, none, rows, cutShort }: Props): ReactElement {
  const [count, setCount] = useState(first);
  return (
    <View role="group" aria-label={title}>
      <Section title={title}>
        {rows.length === 0 ? <Text variant="small">{none}</Text> : rows.slice(0, count)}
        {rows.length > count && (
          <Button
            variant="quiet"
            size="small"
            label={`More ${title.toLowerCase()}`}
            onPress={() => setCount(count + STEP)}
          />
        )}
        {cutShort && (
          <Text variant="small">
            More than {rows.length} match. Type more to narrow the search.
          </Text>
        )}
      </Section>
    </View>
  );
}
