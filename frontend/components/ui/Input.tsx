import { type ReactElement, useContext } from 'react';
import { type TextInputProps } from 'react-native';
import { useColors, useThemeName } from '@/hooks/shell/useTheme';
import { InputKind } from './inputKind';

/** The box of anything that is typed in or picked from. */
export function fieldBox(invalid = false): string {
  return `min-h-12 rounded border-2 border-b-4 bg-card ${invalid ? 'border-warning' : 'border-rim'}`;
}

interface Props extends TextInputProps {
  'aria-label': string;
  invalid?: boolean;
  /** Sets it in the figures' typeface. */
  figures?: boolean;
}

/** The bare text box inside Field and SearchField. */
export function Input({ className = '', invalid, figures, ...props }: Props): ReactElement {
  const Kind = useContext(InputKind);
  const colors = useColors();
  return (
    <Kind
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      keyboardAppearance={useThemeName()}
      maxFontSizeMultiplier={2}
      className={`min-w-0 py-2.5 text-body text-ink ${figures ? 'font-mono' : 'font-sans'} ${fieldBox(invalid)} ${className}`}
      {...props}
    />
  );
}
