import { RPE } from '@hyrox/domain/model/limits';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

const SCALE = Array.from({ length: RPE.max - RPE.min + 1 }, (_, index) => RPE.min + index);

interface Props {
  rpe: number | undefined;
  onChange: (rpe: number | undefined) => void;
}

/** Two even rows of five. Pressing the chosen one again clears it. */
export function EffortPicker({ rpe, onChange }: Props): ReactElement {
  return (
    <Section title="Effort (RPE)" hint="How hard was it? 1 is very easy, and 10 is all you had.">
      <View role="radiogroup" aria-label="Effort (RPE)" className="flex-row flex-wrap gap-2">
        {SCALE.map((value) => (
          <Pressable
            key={value}
            role="radio"
            aria-label={`RPE ${value}`}
            aria-checked={value === rpe}
            onPress={() => onChange(value === rpe ? undefined : value)}
            className={`min-h-12 grow basis-[17%] items-center justify-center rounded active:opacity-70 ${value === rpe ? 'bg-accent' : 'bg-raised'}`}
          >
            <Text variant="strong" tone={value === rpe ? 'page' : 'ink'}>
              {value}
            </Text>
          </Pressable>
        ))}
      </View>
    </Section>
  );
}
