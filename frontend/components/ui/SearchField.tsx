import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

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
    <View className="flex-row items-center rounded-md bg-raised pl-4">
      <Icon name="search" size={18} />
      <Input
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="flex-1 px-3 py-3"
      />
      {value !== '' && (
        <IconButton label="Clear search" icon="close" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
