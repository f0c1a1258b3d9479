import { paceText } from '@hyrox/domain/athlete/units';
import { type Segment } from '@hyrox/domain/model/pacePlan';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { roxzoneSecIn, totalSecOf } from '@hyrox/domain/race/segments';
import { clockText } from '@hyrox/domain/text/time';
import { type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { FigureStrip } from '@/components/ui/Figures';

export function PaceTotals({
  segments,
  units,
}: {
  segments: readonly Segment[];
  units: Units;
}): ReactElement {
  const runs = segments.filter(({ kind }) => kind === 'run');
  const roxzoneSec = roxzoneSecIn(segments);
  const stationsSec = totalSecOf(segments) - totalSecOf(runs) - roxzoneSec;
  return (
    <Card dense>
      <FigureStrip
        figures={[
          {
            value: paceText(totalSecOf(runs) / runs.length, units),
            caption: 'Run pace',
            tone: 'accent',
          },
          { value: clockText(stationsSec), caption: 'Stations', tone: 'data' },
          { value: clockText(roxzoneSec), caption: 'Roxzone' },
        ]}
      />
    </Card>
  );
}
