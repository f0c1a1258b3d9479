import { type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** Fills its parent, less what the keyboard covers. React Native's own view mismeasures Android edge to edge. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
