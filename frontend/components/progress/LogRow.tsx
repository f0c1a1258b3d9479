import { totalDistanceText } from '@hyrox/domain/athlete/units';
import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { minutesText } from '@hyrox/domain/text/time';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { ListCard } from '@/components/ui/ListCard';
import { useLogTitles } from '@/hooks/progress/useLogTitles';

/** Anything shorter would read as 0 km. */
const MIN_DISTANCE_M = 100;

interface Props {
  log: LogSummary;
  units: Units;
}

export function LogRow({ log, units }: Props): ReactElement {
  const [title = log.title] = useLogTitles([log]);
  const detail = [
    shortDay(log.localDate),
    minutesText(Math.max(1, log.activeSec / 60)),
    log.totalDistanceM >= MIN_DISTANCE_M && totalDistanceText(log.totalDistanceM, units),
    log.rpe && `RPE ${log.rpe}`,
  ];
  return (
    <ListCard
      title={title}
      detail={detail.filter(Boolean).join(' · ')}
      active={log.kind === 'race'}
      onPress={() => router.push(`/log/${log.id}`)}
    />
  );
}
