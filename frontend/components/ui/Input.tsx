import { type ReactElement, useContext } from 'react';
import { type TextInputProps } from 'react-native';
import { COLORS } from '@/constants/theme';
import { InputKind } from './inputKind';

/** The bare text box inside Field and SearchField. */
export function Input({
  className = '',
  ...props
}: TextInputProps & { 'aria-label': string }): ReactElement {
  const Kind = useContext(InputKind);
  return (
    <Kind
      placeholderTextColor={COLORS.muted}
      selectionColor={COLORS.accent}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={2}
      className={`min-h-12 min-w-0 rounded-md font-sans text-body text-ink ${className}`}
      {...props}
    />
  );
}
