import { type ProgramTemplate } from '@hyrox/domain/model/program';
import { listOf } from '@hyrox/domain/text/words';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { IntakeQuestions } from '@/components/intake/IntakeQuestions';
import { planSize } from '@/components/plan/PlanPreview';
import { CatalogueState } from '@/components/programs/CatalogueState';
import { PlanDates } from '@/components/programs/PlanDates';
import { PlanOutlook } from '@/components/programs/PlanOutlook';
import { programShape } from '@/components/programs/programText';
import { TeamQuestions } from '@/components/programs/TeamQuestions';
import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { WeekDays, weekText } from '@/components/week/WeekDays';
import { useProgram } from '@/hooks/programs/usePrograms';
import { type PlanStart, useStartPlan } from '@/hooks/programs/useStartPlan';

function Answers({ answers, blanks, removeBlanks }: PlanStart): ReactElement {
  return (
    <Section title="About you" hint="All optional. Each answer fits the plan closer to you.">
      <IntakeQuestions {...answers} />
      {blanks.length > 0 && (
        <Notice message={`Left blank: ${listOf(blanks)}. What you gave before still counts.`}>
          <Button
            label="Remove from my profile"
            variant="secondary"
            size="small"
            onPress={removeBlanks}
          />
        </Notice>
      )}
    </Section>
  );
}

function StartForm({ template }: { template: ProgramTemplate }): ReactElement {
  const state = useStartPlan(template);
  const { dates, answers } = state;
  const { form } = dates;
  const plan = state.preview?.value;
  return (
    <Screen
      dock={
        <>
          {plan && (
            <Text variant="small" tone="ink" className="text-center">
              {planSize(plan)}
            </Text>
          )}
          <Button
            label="Start this plan"
            busy={state.busy}
            disabled={dates.tooClose}
            onPress={state.start}
          />
        </>
      }
    >
      <Header back label={template.title} title="Start plan" subtitle={programShape(template)} />
      <PlanDates dates={dates} refusal={state.preview?.refusal} />
      <Disclosure
        title="My week"
        summary={`${weekText(answers.draft, form.trainingDays)}. Set each day’s time, kit and classes.`}
      >
        <WeekDays fields={answers} trainingDays={form.trainingDays} />
      </Disclosure>
      <TeamQuestions category={template.raceCategory} {...dates} answers={answers} />
      <Answers {...state} />
      {plan && <PlanOutlook plan={plan} />}
    </Screen>
  );
}

export default function StartPlanScreen(): ReactElement {
  const { templateId = '' } = useLocalSearchParams<{ templateId?: string }>();
  const program = useProgram(templateId);
  if (program.data) return <StartForm template={program.data} />;
  return (
    <Screen>
      <Header back label="Plans" title="Start plan" />
      <CatalogueState {...program} />
    </Screen>
  );
}
