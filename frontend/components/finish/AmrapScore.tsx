import type { Amrap, FinishProblems } from '@hyrox/domain/timer/finishForm';
import { isEasyAmrap, type RoundsAndReps } from '@hyrox/domain/timer/scores';
import { blockHeading } from '@hyrox/domain/workout/describe';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NumberField } from '@/components/ui/NumberField';
import { Section } from '@/components/ui/Section';

const LABELS = { rounds: 'Rounds', reps: 'Extra reps' } as const;

interface Props {
  amrap: Amrap;
  entered?: Partial<RoundsAndReps>;
  problems?: FinishProblems['scores'][number];
  onChange: (score: Partial<RoundsAndReps>) => void;
}

export function AmrapScore({ amrap, entered, problems, onChange }: Props): ReactElement {
  return (
    <Section
      title={`${isEasyAmrap(amrap.block) ? 'Rounds done' : 'Your score'} · ${blockHeading(amrap.block)}`}
      hint="Counted from your laps. Put it right if you did more. A run or a hold is one rep."
    >
      <View className="flex-row gap-2">
        {(['rounds', 'reps'] as const).map((part) => (
          <NumberField
            key={part}
            kind="whole"
            label={LABELS[part]}
            className="flex-1"
            value={entered?.[part] ?? amrap.counted[part]}
            error={problems?.[part]}
            onChange={(value) => onChange({ ...entered, [part]: value })}
          />
        ))}
      </View>
    </Section>
  );
}
