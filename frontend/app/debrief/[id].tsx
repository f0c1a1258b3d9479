import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { logDay } from '@hyrox/domain/log/logSummary';
import { partLabel } from '@hyrox/domain/race/forecastText';
import { fadeText, gapText } from '@hyrox/domain/race/review';
import { clockText } from '@hyrox/domain/text/time';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { RaceVerdicts } from '@/components/raceDay/RaceVerdicts';
import { ReviewPicture } from '@/components/raceDay/ReviewPicture';
import { TimeBars } from '@/components/raceDay/TimeBars';
import { BelowFold } from '@/components/ui/BelowFold';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useDebrief } from '@/hooks/raceDay/useDebrief';

const LOSSES_SHOWN = 3;

export default function DebriefScreen(): ReactElement {
  const view = useDebrief(useLocalSearchParams<{ id: string }>().id);
  if (typeof view !== 'object')
    return (
      <Screen>
        <Header back label="Debrief" title="Debrief" />
        {view ? <Notice warning message={view} /> : <Loading label="Reading the log" />}
      </Screen>
    );

  const { log, timeSec, review, answer, forecast } = view;
  const isRace = log.kind === 'race';
  const losses = review.losses.slice(0, LOSSES_SHOWN).map(({ part, sec }) => ({
    label: partLabel(part),
    figure: gapText(sec),
    size: sec,
    tone: 'warning' as const,
  }));
  const edit = (): void => router.push(isRace ? `/race-result?logId=${log.id}` : `/log/${log.id}`);
  return (
    <Screen>
      <Header
        back
        label="Debrief"
        title={log.title}
        subtitle={fullDay(logDay(log))}
        actions={<IconButton label="Correct it" icon="create-outline" onPress={edit} />}
      />
      <Card surface="now" className="items-center !gap-1">
        <Text variant="figure" tone="accent">
          {clockText(timeSec)}
        </Text>
        <Text variant="caption">{isRace ? 'Finish time' : 'Session time'}</Text>
        <RaceVerdicts logId={log.id} />
      </Card>
      {review.rows.length === 0 ? (
        <Notice
          message={
            isRace
              ? 'Add the splits to see where the time went.'
              : 'No real station or run was timed. Press Lap after each one next time.'
          }
        />
      ) : (
        <Section
          title="Biggest losses"
          hint={
            log.targets ? undefined : 'Against finishers of this time, since it had no targets.'
          }
        >
          <Card>
            {losses.length > 0 ? <TimeBars bars={losses} /> : <Text>You met every target.</Text>}
            {review.hasLaps && (
              <Text variant="small" tone="ink">
                {fadeText(review)}
              </Text>
            )}
          </Card>
        </Section>
      )}
      <Section title="What happens next">
        <ListCard
          icon="trending-up"
          title={`Forecast for race day: ${clockText(forecast.raceDaySec)}`}
          detail={answer}
          onPress={() => router.push('/forecast')}
        />
      </Section>
      {review.rows.length > 0 && (
        <BelowFold>
          <Section title="Segment by segment" hint="Stations are without the roxzone.">
            <ReviewPicture rows={review.rows} />
          </Section>
        </BelowFold>
      )}
    </Screen>
  );
}
