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
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useProgramDetail } from '@/hooks/useProgramDetail';

export default function ProgramScreen(): ReactElement {
  const { program, outline, profile, owned, start } = useProgramDetail();
  const template = program.data;
  if (!template)
    return (
      <Screen>
        <Header back label="Plans" title="Program" />
        <CatalogueState {...program} />
      </Screen>
    );
  return (
    <Screen dock={<Button label="Start plan" onPress={start} />}>
      <Header
        back
        label={`${capitalised(template.raceCategory)} · ${capitalised(template.level)}`}
        title={template.title}
        subtitle={template.summary}
      />
      {!outline && <Loading label="Laying out the weeks" />}
      {outline?.refusal ? <Notice warning message={outline.refusal} /> : null}
      {outline?.value && (
        <>
          <Card>
            <FigureStrip
              figures={[
                { value: String(template.weeks), caption: 'Weeks', tone: 'accent' },
                { value: String(template.sessionsPerWeek), caption: 'Days a week' },
                {
                  value: String(outline.value.plan.sessions.length),
                  caption: 'Sessions',
                },
              ]}
            />
            <WeeksChart weeks={outline.value.weeks} />
          </Card>
          <ProgramNeeds outline={outline.value} owned={owned} units={profile.units} />
          <ProgramWeeks outline={outline.value} trainee={profile} />
        </>
      )}
    </Screen>
  );
}
