import { type BenchmarkMove } from '@hyrox/domain/plan/wrapUp';
import { clockText } from '@hyrox/domain/text/time';
import { type ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

function Difference({ gainedSec }: { gainedSec: number }): ReactElement {
  if (gainedSec === 0) return <Badge label="The same" variant="muted" />;
  return gainedSec > 0 ? (
    <Badge label={`${clockText(gainedSec)} faster`} />
  ) : (
    <Badge label={`${clockText(-gainedSec)} slower`} variant="muted" />
  );
}

export function BenchmarkMoves({ moves }: { moves: readonly BenchmarkMove[] }): ReactElement {
  return (
    <Section
      title="Benchmarks"
      hint={
        moves.length === 0
          ? 'None was timed. In your next plan, run them with the timer to see how you move.'
          : undefined
      }
    >
      {moves.map(({ key, label, firstSec, lastSec }) => (
        <Card key={key} dense className="flex-row flex-wrap items-center justify-between">
          <View className="shrink">
            <Text variant="small">{label}</Text>
            <Text variant="heading">
              {clockText(firstSec)}
              {lastSec !== undefined && ` → ${clockText(lastSec)}`}
            </Text>
          </View>
          <View className="shrink">
            {lastSec === undefined ? (
              <Badge label="Timed once" variant="muted" />
            ) : (
              <Difference gainedSec={Math.round(firstSec) - Math.round(lastSec)} />
            )}
          </View>
        </Card>
      ))}
    </Section>
  );
}
