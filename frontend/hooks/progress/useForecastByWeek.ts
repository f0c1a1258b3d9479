import { forecastByWeek, type WeekForecast } from '@hyrox/domain/progress/forecastByWeek';
import { forecast } from '@hyrox/domain/race/forecast';
import { useMemo } from 'react';
import { useDivision } from '@/hooks/profile/useDivision';
import { useTrainee } from '@/hooks/profile/useTrainee';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useRecords } from '@/store/records';

const WEEKS_CHARTED = 12;

export function useForecastToday(): number {
  return forecast(useTrainee(), useDivision(), 0).todaySec;
}

export function useForecastByWeek(): WeekForecast[] {
  const [trainee, division, today] = [useTrainee(), useDivision(), useCalendarDay()];
  const logs = useRecords((records) => records.logs);
  return useMemo(
    () => forecastByWeek(trainee, logs, { division, today, weeks: WEEKS_CHARTED }),
    [trainee, logs, division, today],
  );
}
