import { dayAndMonth } from '@hyrox/domain/calendar/dayLabels';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { changeText, outingText, type Thread, valueText } from '@hyrox/domain/progress/threads';
import { type ReactElement, useState } from 'react';
import { LineChart } from '@/components/charts/LineChart';
import { Disclosure } from '@/components/ui/Disclosure';
import { Section } from '@/components/ui/Section';
import { ShowMore } from '@/components/ui/ShowMore';
import { Text } from '@/components/ui/Text';

/** Two anchor lifts, a pace and a test: what a plan's week holds. */
const FIRST_THREADS = 4;
/** A plan's length, at one outing a week. */
const OUTINGS_CHARTED = 12;

const CHARTED = {
  lift: 'Estimated one-rep maximum, from the middle set of each day.',
  pace: 'Lower is faster.',
  time: 'Lower is faster.',
} as const;

function summaryOf(thread: Thread, units: Units): string | undefined {
  const [latest, before] = thread.outings;
  if (!latest) return undefined;
  const change = before && changeText(thread, latest, before, units);
  return [outingText(thread, latest, units), change, dayAndMonth(latest.day)]
    .filter(Boolean)
    .join(' · ');
}

/** Each lift, pace and test over time, the one last trained first. */
export function ThreadsSection({
  threads,
  units,
}: {
  threads: readonly Thread[];
  units: Units;
}): ReactElement {
  const [count, setCount] = useState(FIRST_THREADS);
  const hint = 'Log the sets of a lift, or lap a run or a test, and it is followed here.';
  return (
    <Section title="Lifts, paces and tests" hint={threads.length === 0 ? hint : undefined}>
      {threads.slice(0, count).map((thread) => (
        <Disclosure key={thread.key} title={thread.name(units)} summary={summaryOf(thread, units)}>
          <LineChart
            label={thread.name(units)}
            points={thread.outings.slice(0, OUTINGS_CHARTED).reverse()}
            valueText={(value) => valueText(thread, value, units)}
          />
          <Text variant="small">{CHARTED[thread.measure]}</Text>
        </Disclosure>
      ))}
      <ShowMore left={threads.length - count} onPress={() => setCount(count + 3 * FIRST_THREADS)} />
    </Section>
  );
}
