import { dayAndMonth } from '@hyrox/domain/calendar/dayLabels';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { type SplitSeries } from '@hyrox/domain/progress/splitSeries';
import { type ReactElement } from 'react';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Select } from '@/components/ui/Select';
import { useLogTitles } from '@/hooks/progress/useLogTitles';
import { SeriesCard } from './SeriesCard';

interface Props {
  chartable: readonly LogSummary[];
  chosenId: string | undefined;
  onChoose: (logId: string) => void;
  /** Undefined while it is being read. */
  series: readonly SplitSeries[] | undefined;
  error?: string;
  units: Units;
}

export function SplitsSection(props: Props): ReactElement {
  const { chartable, chosenId, onChoose, series, error, units } = props;
  const titles = useLogTitles(chartable);
  const subject = titles.length === 1 ? titles[0] : 'a workout';
  return (
    <Section title="Splits" hint={`The last five repeats of ${subject}. Lower is faster.`}>
      {chartable.length > 1 && (
        <Select
          label="Workout"
          options={chartable.map((log, index) => ({
            value: log.id,
            label: `${titles[index]} · ${dayAndMonth(log.localDate)}`,
          }))}
          value={chosenId}
          onChange={onChoose}
        />
      )}
      {error ? <Notice warning message={error} /> : null}
      {series ? (
        <SeriesCard series={series} units={units} />
      ) : (
        !error && <Loading label="Reading splits" />
      )}
    </Section>
  );
}
