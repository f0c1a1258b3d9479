import NativeSlider from '@react-native-community/slider';
import { type ReactElement } from 'react';
import { useColors } from '@/hooks/shell/useTheme';

export interface SliderProps {
  label: string;
  /** The value as a screen reader says it, such as "30 minutes". */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function Slider({
  label,
  valueText,
  value,
  min,
  max,
  step,
  onChange,
}: SliderProps): ReactElement {
  const colors = useColors();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      style={{ height: 44 }}
    />
  );
}
