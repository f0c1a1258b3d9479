import { type ComponentType } from 'react';
import { View as PhoneView, type ViewProps as PhoneProps, type ViewStyle } from 'react-native';

type Side = 'Top' | 'Bottom' | 'Left' | 'Right';

/** The styles that mean the same to a phone and a browser. */
export type SharedStyle = Pick<
  ViewStyle,
  | `padding${Side}`
  | `${'min' | 'max'}${'Width' | 'Height'}`
  | Lowercase<Side>
  | 'width'
  | 'height'
  | 'flex'
  | 'gap'
  | 'display'
  | 'backgroundColor'
>;

export type AriaProps = Pick<PhoneProps, 'role' | Extract<keyof PhoneProps, `aria-${string}`>>;

export interface ViewProps
  extends AriaProps, Pick<PhoneProps, 'children' | 'className' | 'accessible' | 'testID'> {
  style?: SharedStyle;
}

/** React Native's view, held to what a plain element can do. One that measures itself needs the original. */
export const View = PhoneView as ComponentType<ViewProps>;
