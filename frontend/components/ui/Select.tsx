import { Picker } from '@react-native-picker/picker';
import { type ReactElement } from 'react';
import { Platform } from 'react-native';
import { FONTS } from '@/constants/theme';
import { useColors } from '@/hooks/shell/useTheme';
import { fieldBox } from './Input';
import { Labelled } from './Labelled';
import { type ChoiceProps } from './options';
import { View } from './View';

// iOS draws a wheel; elsewhere it is a drop-down.
const DROP_DOWN = { minHeight: 48, paddingHorizontal: 10, borderWidth: 0 };
/** A browser scales text that is sized in rem, which React Native's types do not allow. */
const SCALED_TEXT: object = { fontSize: '1rem' };
const WHEEL_HEIGHT = 104;

/** The platform's own picker, under a visible label. */
export function Select<T extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: ChoiceProps<T> & { className?: string }): ReactElement {
  const colors = useColors();
  const text = { color: colors.ink, fontFamily: FONTS.bold, fontSize: 16 };
  return (
    <Labelled label={label} className={className}>
      <View className={`overflow-hidden web:pr-2 ${fieldBox()}`}>
        <Picker<T>
          aria-label={label}
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(picked) => onChange(picked)}
          dropdownIconColor={colors.accent}
          style={[
            Platform.OS !== 'ios' && { ...text, ...DROP_DOWN, backgroundColor: colors.card },
            Platform.OS === 'web' && SCALED_TEXT,
          ]}
          itemStyle={{ ...text, height: WHEEL_HEIGHT }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </View>
    </Labelled>
  );
}
