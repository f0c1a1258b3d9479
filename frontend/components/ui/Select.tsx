import { Picker } from '@react-native-picker/picker';
import { type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { COLORS, FONTS } from '@/constants/theme';
import { Labelled } from './Labelled';
import { type ChoiceProps } from './options';

const TEXT = { color: COLORS.ink, fontFamily: FONTS.bold, fontSize: 16 };
// iOS draws a wheel; elsewhere it is a drop-down.
const BOX = Platform.select({
  ios: {},
  default: {
    ...TEXT,
    minHeight: 52,
    paddingHorizontal: 12,
    borderWidth: 0,
    backgroundColor: COLORS.raised,
  },
});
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
  return (
    <Labelled label={label} className={className}>
      <View className="overflow-hidden rounded-md bg-raised web:pr-2">
        <Picker<T>
          aria-label={label}
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(picked) => onChange(picked)}
          dropdownIconColor={COLORS.accent}
          style={[BOX, Platform.OS === 'web' && SCALED_TEXT]}
          itemStyle={{ ...TEXT, height: WHEEL_HEIGHT }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </View>
    </Labelled>
  );
}
