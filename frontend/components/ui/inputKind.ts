import { type ComponentType, createContext } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** A phone's sheet supplies its own input, which lifts the sheet above the keyboard. */
export const InputKind = createContext<ComponentType<TextInputProps>>(TextInput);
