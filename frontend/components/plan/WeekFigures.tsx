import { type WeekSummary } from '@hyrox/domain/plan/weekSummary';
import { type ReactElement } from 'react';
import { FigureStrip } from '@/components/ui/Figures';

/** Done against planned. */
export function WeekFigures({ week }: { week: WeekSummary }): ReactElement {
  const { doneCount, asked, doneMin, plannedMin, effort } = week;
  return (
    <FigureStrip
      figures={[
        { value: `${doneCount}/${asked.length}`, caption: 'Sessions', tone: 'accent' },
        { value: `${doneMin}/${plannedMin}`, caption: 'Minutes' },
        ...(effort === undefined
          ? []
          : [{ value: effort.toFixed(1), caption: 'Effort', tone: 'data' as const }]),
      ]}
    />
  );
}
