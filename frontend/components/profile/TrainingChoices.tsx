import { type Level, LEVELS, type Sex } from '@hyrox/domain/model/vocabulary';
import { type ReactElement } from 'react';
import { ChipChoice } from '@/components/ui/ChipGroup';
import { optionsOf } from '@/components/ui/options';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';

interface Props<T> {
  value: T;
  onChange: (value: T) => void;
}

const LEVEL_HINTS: Record<Level, string> = {
  beginner: 'New to running or to lifting, or back after a long break.',
  intermediate: 'You train most weeks and can run 5 km without stopping.',
  advanced: 'You train five or more times a week and race for a time.',
};

const LOAD_SETS = [
  { value: 'women', label: 'Women’s' },
  { value: 'men', label: 'Men’s' },
] as const;

const SESSION_MINUTES = [20, 30, 45, 60, 75, 90].map((value) => ({ value, label: `${value} min` }));

export function LevelChoice(props: Props<Level>): ReactElement {
  return (
    <Section title="Fitness level">
      <Segments label="Fitness level" options={optionsOf(LEVELS)} {...props} />
      <Text variant="small">{LEVEL_HINTS[props.value]}</Text>
    </Section>
  );
}

export function LoadSetChoice({
  error,
  ...props
}: Omit<Props<Sex>, 'value'> & { value: Sex | undefined; error?: string }): ReactElement {
  return (
    <Section title="Race loads">
      <ChipChoice label="Race loads" options={LOAD_SETS} {...props} />
      <Text variant="small" tone={error ? 'warning' : 'muted'} role={error ? 'alert' : undefined}>
        {error ??
          'The race has women’s and men’s weights. This sets every sled, bag, bell and ball.'}
      </Text>
    </Section>
  );
}

export function SessionLengthChoice(props: Props<number>): ReactElement {
  return (
    <Section title="Usual session length">
      <ChipChoice label="Usual session length" options={SESSION_MINUTES} {...props} />
    </Section>
  );
}
