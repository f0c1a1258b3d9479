import { distanceUnitOf, paceText } from '@hyrox/domain/athlete/units';
import { type Segment } from '@hyrox/domain/model/pacePlan';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { type PaceDraft, segmentProblem } from '@hyrox/domain/pacing/paceDraft';
import { cumulativeSec } from '@hyrox/domain/pacing/segments';
import { clockText } from '@hyrox/domain/text/time';
import { type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TimeRow } from './TimeRow';

/** The rows that can be on screen when it opens; the rest follow once these are drawn. */
const FIRST_ROWS = 3;

interface Props {
  draft: PaceDraft;
  units: Units;
  onChange: (index: number, text: string) => void;
}

function detailOf({ kind, targetSec, transitionSec }: Segment, units: Units): string {
  if (kind === 'station') return `with ${clockText(transitionSec)} roxzone`;
  return `${distanceUnitOf(units) === 'mi' ? '1 km at ' : ''}${paceText(targetSec, units)}`;
}

export function SegmentTable({ draft, units, onChange }: Props): ReactElement {
  const rowCount = useDeferredValue(draft.segments.length, FIRST_ROWS);
  const clock = cumulativeSec(draft.segments);
  return (
    <Card dense>
      <View className="flex-row flex-wrap justify-end gap-x-3">
        <Text variant="label" className="grow">
          Segment
        </Text>
        <Text variant="label" className="min-w-[4.5rem] text-center">
          Time
        </Text>
        <Text variant="label" className="min-w-[3.5rem] text-right">
          Clock
        </Text>
      </View>
      {draft.segments.slice(0, rowCount).map((segment, index) => (
        <TimeRow
          key={index}
          label={segment.label}
          detail={detailOf(segment, units)}
          highlighted={segment.kind === 'station'}
          text={draft.segmentTexts[index] ?? clockText(segment.targetSec)}
          problem={segmentProblem(draft, index)}
          after={clockText(clock[index] ?? 0)}
          onChange={(text) => onChange(index, text)}
        />
      ))}
    </Card>
  );
}
