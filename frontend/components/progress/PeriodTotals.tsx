import { totalDistanceText } from '@hyrox/domain/athlete/units';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { type Totals } from '@hyrox/domain/progress/totals';
import { minutesText } from '@hyrox/domain/text/time';
import { type ReactElement } from 'react';
import { FigureTiles } from '@/components/ui/Figures';
import { Segments } from '@/components/ui/Segments';

const PERIODS = [
  { value: 1, label: 'This week' },
  { value: 4, label: '4 weeks' },
  { value: 52, label: 'Year' },
];

interface Props {
  weeks: number;
  onChange: (weeks: number) => void;
  totals: Totals;
  units: Units;
}

export function PeriodTotals({ weeks, onChange, totals, units }: Props): ReactElement {
  const { sessions, activeSec, distanceM } = totals;
  const minutes = activeSec / 60;
  return (
    <>
      <Segments label="Period" options={PERIODS} value={weeks} onChange={onChange} />
      <FigureTiles
        figures={[
          { icon: 'barbell', value: String(sessions), caption: 'Sessions' },
          { icon: 'time', value: String(Math.round(minutes)), caption: 'Minutes', tone: 'data' },
          {
            icon: 'footsteps',
            value: totalDistanceText(distanceM, units),
            caption: 'Distance',
            tone: 'warning',
          },
          {
            icon: 'trending-up',
            value: minutesText(sessions > 0 ? minutes / sessions : 0),
            caption: 'Per session',
          },
        ]}
      />
    </>
  );
}
