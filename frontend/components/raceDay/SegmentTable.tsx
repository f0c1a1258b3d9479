import { distanceUnitOf, paceText } from '@hyrox/domain/athlete/units';
import { type Units } from '@hyrox/domain/model/vocabulary';
import {
  type PaceDraft,
  ROXZONE_ROW,
  rowLabel,
  rowProblem,
  rowSec,
} from '@hyrox/domain/race/paceDraft';
import { cumulativeSec } from '@hyrox/domain/race/segments';
import { clockText } from '@hyrox/domain/text/time';
import { type ReactElement, useDeferredValue } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { TimeRow } from './TimeRow';

/** The rows that can be on screen when it opens; the rest follow once these are drawn. */
const FIRST_ROWS = 3;

interface Props {
  draft: PaceDraft;
  units: Units;
  onChange: (row: number, sec: number) => void;
}

export function SegmentTable({ draft, units, onChange }: Props): ReactElement {
  const rowCount = useDeferredValue(ROXZONE_ROW + 1, FIRST_ROWS);
  const clock = cumulativeSec(draft.segments);

  function detailOf(row: number): string | undefined {
    const segment = draft.segments[row];
    if (!segment) return 'In all';
    const inMiles = segment.kind === 'run' && distanceUnitOf(units) === 'mi';
    return inMiles ? `1 km at ${paceText(segment.targetSec, units)}` : undefined;
  }

  return (
    <Card dense>
      <View className="flex-row flex-wrap justify-end gap-x-3">
        <Text variant="label" className="grow">
          Segment
        </Text>
        <Text variant="label" className="min-w-[4.75rem] text-center">
          Time
        </Text>
        <Text variant="label" className="min-w-[4rem] text-right">
          Clock
        </Text>
      </View>
      {Array.from({ length: rowCount }, (_, row) => (
        <TimeRow
          key={row}
          label={rowLabel(draft, row)}
          detail={detailOf(row)}
          highlighted={draft.segments[row]?.kind === 'station'}
          sec={rowSec(draft, row)}
          problem={rowProblem(draft, row)}
          after={clock[row] === undefined ? '' : clockText(clock[row])}
          onChange={(sec) => onChange(row, sec ?? NaN)}
        />
      ))}
    </Card>
  );
}
