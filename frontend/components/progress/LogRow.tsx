import { totalDistanceText } from '@hyrox/domain/athlete/units';
import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { trainedText } from '@hyrox/domain/progress/logTitle';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { MIN_DISTANCE_M } from '@/components/logForm/LogFigures';
import { ListCard } from '@/components/ui/ListCard';
import { useLogTitles } from '@/hooks/progress/useLogTitles';

interface Props {
  log: LogSummary;
  units: Units;
}

export function LogRow({ log, units }: Props): ReactElement {
  const [title = log.title] = useLogTitles([log]);
  const detail = [
    shortDay(log.localDate),
    trainedText(log),
    log.totalDistanceM >= MIN_DISTANCE_M && totalDistanceText(log.totalDistanceM, units),
    log.asPlanned && 'ticked',
    log.rpe && `RPE ${log.rpe}`,
  ];
  return (
    <ListCard
      title={title}
      detail={detail.filter(Boolean).join(' · ')}
      icon={log.kind === 'race' ? 'trophy-outline' : undefined}
      onPress={() => router.push(`/log/${log.id}`)}
    />
  );
}
