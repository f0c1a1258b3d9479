import { type ThreadLine } from '@hyrox/domain/program/seasonTypes';
import { type ReactElement, useState } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

const BAR_PX = { none: 3, lowest: 12, highest: 44 };

interface Props {
  thread: ThreadLine;
  lastWeek: number;
  thisWeek: number;
}

/** The bars span the thread's own range, since a lift that gains a fifth would look flat from zero. */
function WeekBars({ thread: { steps }, lastWeek, thisWeek }: Props): ReactElement {
  const values = steps.map(({ value }) => value);
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const heightOf = (value: number): number =>
    BAR_PX.lowest + ((BAR_PX.highest - BAR_PX.lowest) * (value - least)) / (most - least || 1);
  return (
    <View className="gap-1">
      <View className="flex-row items-end gap-1" style={{ height: BAR_PX.highest }}>
        {Array.from({ length: lastWeek }, (_, index) => {
          const step = steps.find(({ week }) => week === index + 1);
          const colour = index + 1 === thisWeek ? 'bg-accent' : step ? 'bg-outline' : 'bg-line';
          const height = step ? heightOf(step.value) : BAR_PX.none;
          return <View key={index} className={`flex-1 rounded-sm ${colour}`} style={{ height }} />;
        })}
      </View>
      <View className="flex-row flex-wrap justify-between">
        <Text variant="caption">Week 1</Text>
        <Text variant="caption">Week {lastWeek}</Text>
      </View>
    </View>
  );
}

/** One thread from the first week to the last. It opens into its steps, which are the chart's text. */
export function ThreadCard(props: Props): ReactElement {
  const { title, summary, steps, shapedBy } = props.thread;
  const [open, setOpen] = useState(false);
  return (
    <Card>
      <Tap
        aria-label={`${title}, ${summary}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="gap-3 active:opacity-70"
      >
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-0.5">
            <Text variant="heading">{title}</Text>
            <Text variant="smallStrong" tone="accent">
              {summary}
            </Text>
          </View>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
        </View>
        <WeekBars {...props} />
      </Tap>
      {open && (
        <Card surface="inset" dense>
          {steps.map(({ week, text }, index) => (
            <View key={index} accessible className="flex-row flex-wrap justify-between gap-x-3">
              <Text variant="small">Week {week}</Text>
              <Text variant="smallStrong" tone={week === props.thisWeek ? 'accent' : 'ink'}>
                {text}
              </Text>
            </View>
          ))}
        </Card>
      )}
      <Text variant="small">{shapedBy}</Text>
    </Card>
  );
}
