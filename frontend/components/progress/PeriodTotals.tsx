import { totalDistanceText } from '@hyrox/domain/athlete/units';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { type Totals } from '@hyrox/domain/progress/totals';
import { countOf, signedText } from '@hyrox/domain/text/words';
import { type ReactElement } from 'react';
import { type Figure, FigureTiles } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';

interface Props {
  totals: Totals;
  /** The period before, up to the same point. */
  before: Totals;
  weeks: readonly Totals[];
  units: Units;
}

export function PeriodTotals({ totals, before, weeks, units }: Props): ReactElement {
  function tile(
    amountOf: (one: Totals) => number,
    text: (amount: number) => string = String,
  ): Omit<Figure, 'caption'> {
    return {
      value: text(amountOf(totals)),
      change: signedText(amountOf(totals) - amountOf(before), text),
      trend: weeks.map(amountOf),
    };
  }
  const distanceText = (metres: number): string => totalDistanceText(metres, units);
  const estimates =
    totals.ticked > 0 &&
    ` ${countOf(totals.ticked, 'ticked session')} ${totals.ticked === 1 ? 'is' : 'are'} counted at the plan’s estimate.`;
  return (
    <>
      <FigureTiles
        figures={[
          { caption: 'Sessions', ...tile((one) => one.sessions) },
          { caption: 'Minutes', tone: 'data', ...tile((one) => Math.round(one.activeSec / 60)) },
          { caption: 'Distance', tone: 'warning', ...tile((one) => one.distanceM, distanceText) },
          { caption: 'Running', tone: 'ink', ...tile((one) => one.runM, distanceText) },
        ]}
      />
      <Text variant="small" className="px-1">
        Changes are against the period before, up to the same day.{estimates}
      </Text>
    </>
  );
}
