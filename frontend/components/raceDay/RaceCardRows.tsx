import { type StationId } from '@hyrox/domain/model/vocabulary';
import { type RaceCardRow } from '@hyrox/domain/race/raceCard';
import { clockText } from '@hyrox/domain/text/time';
import { type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

interface Props {
  rows: readonly RaceCardRow[];
  /** "50 m at 152 kg" */
  workOf: (station: StationId) => string;
  onChange: (station: StationId) => void;
}

function Target({ row }: { row: RaceCardRow }): ReactElement {
  const isRun = row.part === 'run';
  return (
    <View className="flex-row flex-wrap items-baseline justify-end gap-x-3">
      <Text variant={isRun ? 'strong' : 'heading'} className="min-w-[6rem] flex-1">
        {row.label}
      </Text>
      <Text variant="figureSmall" tone={isRun ? 'ink' : 'accent'}>
        {clockText(row.workSec)}
      </Text>
      <Text variant="mono" tone="muted" className="min-w-[4rem] text-right">
        {clockText(row.clockSec)}
      </Text>
    </View>
  );
}

/** A card for each run and its station, large enough to read at arm's length. */
export function RaceCardRows({ rows, workOf, onChange }: Props): ReactElement {
  return (
    <>
      {rows.map((row, at) => {
        const { part, plan, isTeammates } = row;
        const run = rows[at - 1];
        if (part === 'run' || !run) return null;
        const how = isTeammates ? 'A teammate’s leg.' : `${workOf(part)}. ${plan?.text ?? ''}`;
        const content = (
          <View className="gap-1">
            <Target row={run} />
            <Target row={row} />
            <Text>{how}</Text>
          </View>
        );
        const label = `${run.label} ${clockText(run.workSec)}, ${row.label} ${clockText(row.workSec)}, clock ${clockText(row.clockSec)}. ${how}`;
        return plan?.canChange ? (
          <Card key={part} dense label={`${label} Change`} onPress={() => onChange(part)}>
            {content}
          </Card>
        ) : (
          <Card key={part} dense>
            {content}
          </Card>
        );
      })}
    </>
  );
}
