import { isMainWork } from '@hyrox/domain/log/splits';
import { fromKg, totalDistanceText, weightUnitOf } from '@hyrox/domain/athlete/units';
import type { WorkoutLog } from '@hyrox/domain/model/log';
import type { Units } from '@hyrox/domain/model/vocabulary';
import { liftedKg } from '@hyrox/domain/progress/splitWork';
import { clockText } from '@hyrox/domain/text/time';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { type Figure, FigureStrip } from '@/components/ui/Figures';

/** Anything shorter would read as 0 km. */
export const MIN_DISTANCE_M = 100;

/** A log in one strip. A figure that it does not have is left out. */
export function LogFigures({ log, units }: { log: WorkoutLog; units: Units }): ReactElement {
  const { activeSec, totalDistanceM, splits, rpe } = log;
  const unit = weightUnitOf(units);
  const lifted = Math.round(fromKg(liftedKg(splits), unit));
  const sets = splits.filter(isMainWork).length;
  const figures: (Figure | false)[] = [
    { value: clockText(activeSec), caption: 'Time', tone: 'accent' },
    totalDistanceM >= MIN_DISTANCE_M && {
      value: totalDistanceText(totalDistanceM, units),
      caption: 'Distance',
    },
    sets > 1 && { value: String(sets), caption: 'Sets' },
    lifted > 0 && { value: String(lifted), caption: `${unit} lifted` },
    rpe !== undefined && { value: `${rpe}/10`, caption: 'RPE' },
  ];
  return (
    <Card>
      <FigureStrip figures={figures.filter((figure) => figure !== false).slice(0, 4)} />
    </Card>
  );
}
