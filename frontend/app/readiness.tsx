import { READINESS_WEEKS } from '@hyrox/domain/learning/readiness';
import { demandText, rehearsalText } from '@hyrox/domain/learning/readinessText';
import { SPLITS_CREDIT } from '@hyrox/domain/pacing/fieldSplits';
import { RACE_PART_LABELS } from '@hyrox/domain/text/labels';
import { capitalised } from '@hyrox/domain/text/words';
import { type ReactElement } from 'react';
import { MeterRow } from '@/components/progress/MeterRow';
import { RaceAimsSection } from '@/components/progress/RaceAimsSection';
import { BelowFold } from '@/components/ui/BelowFold';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useRaceAims } from '@/hooks/raceDay/useRaceAims';
import { useReadiness } from '@/hooks/raceDay/useReadiness';

export default function ReadinessScreen(): ReactElement {
  const { parts, error, division, units } = useReadiness();
  const aims = useRaceAims();
  const { raceCategory, sex } = division;
  const shared = raceCategory === 'doubles' ? ' Stations show your half of the work.' : '';
  return (
    <Screen>
      <Header back label={`${capitalised(raceCategory)} · ${sex}`} title="Race readiness" />
      {error ? <Notice warning message={error} /> : !parts && <Loading label="Reading your logs" />}
      {parts && (
        <>
          <RaceAimsSection aims={aims} />
          <Section
            title="Rehearsed"
            hint={`Your best single session of the last ${READINESS_WEEKS} weeks, against the race. Stand-ins do not count.${shared}`}
          >
            <BelowFold>
              {parts.map((one) => (
                <Card key={one.part} dense surface={one.share === 1 ? 'done' : 'card'}>
                  <MeterRow
                    label={RACE_PART_LABELS[one.part]}
                    figure={`Race: ${demandText(one, units)}`}
                    share={one.share}
                    color={one.share === 1 ? 'accent' : 'data'}
                  />
                  <Text variant="small">{rehearsalText(one, units)}</Text>
                </Card>
              ))}
            </BelowFold>
          </Section>
          <Text variant="small">{SPLITS_CREDIT}</Text>
        </>
      )}
    </Screen>
  );
}
