import { type ReactElement } from 'react';
import { type BareTextProps } from './BareText';

/** One element, where react-native-web's Text mounts five components. `index.html` styles it. */
export function BareText(props: BareTextProps): ReactElement {
  const Tag = props.level ? (`h${props.level}` as const) : 'span';
  return (
    <Tag
      dir="auto"
      role={props.role}
      aria-hidden={props['aria-hidden']}
      className={`bare-text ${props.className}`}
    >
      {props.children}
    </Tag>
  );
}
