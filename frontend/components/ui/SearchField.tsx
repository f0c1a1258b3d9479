import { type ReactElement } from 'react';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { View } from './View';

const MAX_QUERY_LENGTH = 100;

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
}: Props): ReactElement {
  return (
    <View className="justify-center">
      <Input
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="px-11"
      />
      <View className="pointer-events-none absolute left-4">
        <Icon name="search" size={18} />
      </View>
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon="close"
          className="absolute right-0"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
