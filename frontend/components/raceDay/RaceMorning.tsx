import { FOOD_CREDIT, RACE_MORNING, timeOfDayText } from '@hyrox/domain/race/raceMorning';
import { minutesText } from '@hyrox/domain/text/time';
import { type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

interface Props {
  waveMinute: number | undefined;
  onChange?: (minute: number | undefined) => unknown;
}

const UNKNOWN = 'unknown';
const WAVES = { firstMinute: 6 * 60, stepMin: 5, count: 17 * 12 };
const WAVE_OPTIONS = [
  { value: UNKNOWN, label: 'Not known yet' },
  ...Array.from({ length: WAVES.count }, (_, index) => {
    const minute = WAVES.firstMinute + index * WAVES.stepMin;
    return { value: String(minute), label: timeOfDayText(minute) };
  }),
];

/** The morning, counted back from the wave. */
export function RaceMorning({ waveMinute, onChange }: Props): ReactElement {
  function whenText(minutesBefore: number): string {
    if (waveMinute !== undefined) return timeOfDayText(waveMinute - minutesBefore);
    return minutesBefore > 0 ? `${minutesText(minutesBefore)} before` : '';
  }
  return (
    <>
      {onChange && (
        <Select
          label="Your wave time"
          options={WAVE_OPTIONS}
          value={String(waveMinute ?? UNKNOWN)}
          onChange={(value) => onChange(value === UNKNOWN ? undefined : Number(value))}
        />
      )}
      <Card>
        {RACE_MORNING.map(({ minutesBefore, title, detail }) => (
          <View key={title} accessible className="gap-0.5">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
              <Text variant="strong">{title}</Text>
              <Text variant="mono" tone="accent">
                {whenText(minutesBefore)}
              </Text>
            </View>
            <Text variant="small">{detail}</Text>
          </View>
        ))}
      </Card>
      <Text variant="small">{FOOD_CREDIT}</Text>
    </>
  );
}
