import { capitalised } from '@hyrox/domain/text/words';
import { type ReactElement } from 'react';
import { WeeksChart } from '@/components/plan/WeeksChart';
import { CatalogueState } from '@/components/programs/CatalogueState';
import { ProgramNeeds } from '@/components/programs/ProgramNeeds';
import { ProgramWeeks } from '@/components/programs/ProgramWeeks';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FigureStrip } from '@/components/ui/Figures';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useProgramDetail } from '@/hooks/programs/useProgramDetail';

export default function ProgramScreen(): ReactElement {
  const { program, summary, outline, profile, owned, start } = useProgramDetail();
  if (!summary)
    return (
      <Screen>
        <Header back label="Plans" title="Program" />
        <CatalogueState {...program} />
      </Screen>
    );
  return (
    <Screen dock={outline && <Button label="Start plan" onPress={start} />}>
      <Header
        back
        label={`${capitalised(summary.raceCategory)} · ${capitalised(summary.level)}`}
        title={summary.title}
        subtitle={summary.summary}
      />
      {!outline && <CatalogueState {...program} />}
      {outline?.refusal ? <Notice warning message={outline.refusal} /> : null}
      {outline?.value && (
        <>
          <Card>
            <FigureStrip
              figures={[
                { value: String(summary.weeks), caption: 'Weeks', tone: 'accent' },
                { value: String(summary.sessionsPerWeek), caption: 'Days a week' },
                {
                  value: String(outline.value.plan.sessions.length),
                  caption: 'Sessions',
                },
              ]}
            />
            <WeeksChart weeks={outline.value.weeks} />
          </Card>
          <ProgramNeeds outline={outline.value} owned={owned} units={profile.units} />
          <ProgramWeeks outline={outline.value} trainee={outline.value.plan.inputs.trainee} />
        </>
      )}
    </Screen>
  );
}
