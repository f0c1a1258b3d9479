import { clockText } from '@hyrox/domain/text/time';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { LineChart } from '@/components/charts/LineChart';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { useForecastByWeek, useForecastToday } from '@/hooks/progress/useForecastByWeek';

function ForecastChart(): ReactElement {
  const points = useForecastByWeek().map(({ day, finishSec }) => ({ day, value: finishSec }));
  return <LineChart label="Forecast finish, week by week" points={points} valueText={clockText} />;
}

/** The weeks are worked out only when it is opened, since each reads the whole history again. */
export function ForecastCard(): ReactElement {
  const summary = `A race today: about ${clockText(useForecastToday())}`;
  return (
    <Disclosure title="Forecast, week by week" summary={summary}>
      <BelowFold>
        <ForecastChart />
      </BelowFold>
      <Button
        variant="secondary"
        size="small"
        label="Open the forecast"
        onPress={() => router.push('/forecast')}
      />
    </Disclosure>
  );
}
