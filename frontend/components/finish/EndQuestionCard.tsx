import type { Units } from '@hyrox/domain/model/vocabulary';
import type { EndAnswer } from '@hyrox/domain/timer/liveWorkout';
import type { EndQuestion } from '@hyrox/domain/timer/recordedLog';
import { stepName, targetParts } from '@hyrox/domain/timer/stepText';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ChipChoice } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';

interface Props {
  question: EndQuestion;
  answer: EndAnswer | undefined;
  units: Units;
  onAnswer: (answer: EndAnswer) => void;
}

export function EndQuestionCard({ question, answer, units, onAnswer }: Props): ReactElement {
  const { step, hasMoreWork } = question;
  const work = [stepName(step), targetParts(step.set.item, units).lead].filter(Boolean).join(' · ');
  const options: { value: EndAnswer; label: string }[] = [
    { value: 'finished', label: 'I finished it' },
    ...(hasMoreWork ? [{ value: 'everything', label: 'I did the whole workout' } as const] : []),
    { value: 'stopped', label: 'I stopped early' },
  ];
  return (
    <Card surface={answer ? 'card' : 'now'}>
      <Text variant="strong" level={2}>
        Did you finish {work}?
      </Text>
      <ChipChoice label="Did you finish?" options={options} value={answer} onChange={onAnswer} />
      {answer === 'stopped' && (
        <Text variant="small">Its time counts. Tap it under Splits to add how much you did.</Text>
      )}
    </Card>
  );
}
