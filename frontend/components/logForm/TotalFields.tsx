import { isTimedWork } from '@hyrox/domain/log/splits';
import { logDay } from '@hyrox/domain/log/logSummary';
import { coversDistance } from '@hyrox/domain/timer/otherTraining';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { NumberField } from '@/components/ui/NumberField';
import { View } from '@/components/ui/View';
import { Text } from '@/components/ui/Text';
import type { LogEditing } from '@/hooks/progress/useLogForm';
import { DistanceField } from './DistanceField';

/** Without a time to go by, "1:15" is read as the nearer to this. */
const USUAL_SEC = 45 * 60;

/** The day, the duration and the distance. */
export function TotalFields({ editing }: { editing: LogEditing }): ReactElement {
  const { original, log, form, problems, units, today, change } = editing;
  const isEstimated = log.splits.some((split) => split.distanceIsEstimate);
  const keepsLaps =
    form.activeSec !== undefined && !log.activity && original.splits.some(isTimedWork);
  return (
    <Card>
      <View className="flex-row flex-wrap gap-3">
        <NumberField
          kind="clock"
          label="Duration"
          placeholder="45:00"
          className="grow basis-[7.5rem]"
          usualSec={original.activeSec || USUAL_SEC}
          value={form.activeSec ?? (log.activeSec || undefined)}
          error={problems.activeSec}
          onChange={(activeSec) => change({ activeSec })}
        />
        {coversDistance(log.activity) && (
          <DistanceField
            units={units}
            className="grow basis-[7.5rem]"
            hint={
              isEstimated && form.distanceM === undefined
                ? 'From your pace. Enter your watch’s figure.'
                : undefined
            }
            metres={form.distanceM ?? (log.totalDistanceM || undefined)}
            error={problems.distanceM}
            onChange={(distanceM) => change({ distanceM })}
          />
        )}
      </View>
      {keepsLaps && <Text variant="small">Lapped times stay. Tap a split to change one.</Text>}
      <DateField
        label="Day"
        max={today}
        value={form.day ?? logDay(log)}
        error={problems.day}
        onChange={(day) => change({ day })}
      />
    </Card>
  );
}
