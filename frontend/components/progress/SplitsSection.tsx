import { dayAndMonth } from '@hyrox/domain/calendar/dayLabels';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { type LogSummary } from '@hyrox/domain/progress/logSummary';
import { type SplitSeries } from '@hyrox/domain/progress/splitSeries';
import { type ReactElement } from 'react';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Select } from '@/components/ui/Select';
import { SeriesCard } from './SeriesCard';

interface Props {
  chartable: readonly LogSummary[];
  chosenId: string | undefined;
  onChoose: (logId: string) => void;
  titleOf: (log: LogSummary) => string;
  /** Undefined while it is being read. */
  series: readonly SplitSeries[] | undefined;
  error?: string;
  units: Units;
}

export function SplitsSection(props: Props): ReactElement {
  const { chartable, chosenId, onChoose, titleOf, series, error, units } = props;
  const [first, second] = chartable;
  const subject = first && !second ? titleOf(first) : 'a workout';
  return (
    <Section title="Splits" hint={`The last five repeats of ${subject}. Lower is faster.`}>
      {chartable.length > 1 && (
        <Select
          label="Workout"
          options={chartable.map((log) => ({
            value: log.id,
            label: `${titleOf(log)} · ${dayAndMonth(log.localDate)}`,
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
