import { capitalised } from '@hyrox/domain/text/words';
import { type ReactElement, type ReactNode } from 'react';
import { Disclosure } from '@/components/ui/Disclosure';
import { View } from '@/components/ui/View';
import { type ProfileFields } from '@/hooks/profile/useProfileDraft';
import { useLastRace } from '@/hooks/profile/useTrainee';
import { RaceQuestions, raceSummary } from './RaceQuestions';
import { RunningQuestions, runningSummary } from './RunningQuestions';
import { StrengthQuestions, strengthSummary } from './StrengthQuestions';

interface GroupProps {
  title: string;
  answers: (string | false)[];
  /** Shown while nothing is answered. */
  asks: string;
  children: ReactNode;
}

function Group({ title, answers, asks, children }: GroupProps): ReactElement {
  return (
    <Disclosure title={title} summary={capitalised(answers.filter(Boolean).join(' · ')) || asks}>
      <View className="gap-4">{children}</View>
    </Disclosure>
  );
}

/** Every question is optional, so each group is folded to one line that says what is answered. */
export function IntakeQuestions(fields: ProfileFields): ReactElement {
  const { draft } = fields;
  const lastRace = useLastRace();
  return (
    <>
      <Group
        title="Running now"
        answers={runningSummary(draft)}
        asks="5 km time, distance a week, longest run"
      >
        <RunningQuestions {...fields} />
      </Group>
      <Group
        title="Strength now"
        answers={strengthSummary(draft)}
        asks="Best recent lifts, wall balls"
      >
        <StrengthQuestions {...fields} />
      </Group>
      <Group
        title="Racing"
        answers={raceSummary(draft, lastRace)}
        asks="Last race, goal, weak spots"
      >
        <RaceQuestions {...fields} lastRace={lastRace} />
      </Group>
    </>
  );
}
