import { type Forecast } from '@hyrox/domain/race/forecast';
import { partLabel, VERDICT_LABELS, verdictText } from '@hyrox/domain/race/forecastText';
import { clockText } from '@hyrox/domain/text/time';
import { type ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { FigureStrip } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { TimeBars } from './TimeBars';

interface Props {
  forecast: Forecast;
  goalSec: number | undefined;
  /** How many of the largest gains to draw. */
  gains?: number;
}

const BADGES = { realistic: 'solid', stretch: 'accent', out_of_reach: 'warning' } as const;

/** Today's finish time, race day's and the goal, and where the minutes between them are. */
export function ForecastPicture({ forecast, goalSec, gains = 5 }: Props): ReactElement {
  const { todaySec, raceDaySec, verdict } = forecast;
  const bars = forecast.gains.slice(0, gains).map(({ part, sec }, rank) => ({
    label: partLabel(part),
    figure: `−${clockText(sec)}`,
    size: sec,
    tone: rank === 0 ? ('accent' as const) : ('muted' as const),
  }));
  return (
    <Card>
      <Card surface="inset" dense>
        <FigureStrip
          figures={[
            { value: clockText(todaySec), caption: 'Today' },
            { value: clockText(raceDaySec), caption: 'Race day', tone: 'accent' },
            ...(goalSec
              ? [{ value: clockText(goalSec), caption: 'Goal', tone: 'data' as const }]
              : []),
          ]}
        />
      </Card>
      {verdict && goalSec ? (
        <View className="gap-1.5">
          <Badge label={VERDICT_LABELS[verdict]} variant={BADGES[verdict]} />
          <Text variant="small" tone="ink">
            {verdictText(forecast, goalSec)}
          </Text>
        </View>
      ) : null}
      {bars.length > 0 && (
        <>
          <Text variant="label" level={2}>
            Where the minutes are
          </Text>
          <TimeBars bars={bars} />
        </>
      )}
    </Card>
  );
}
