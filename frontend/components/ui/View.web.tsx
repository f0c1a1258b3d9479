import { type CSSProperties, type HTMLAttributes, type ReactElement } from 'react';
import { type ViewProps } from './View';

/** One element, which takes a third less time to draw than react-native-web's. `index.html` styles it. */
export function View(props: ViewProps): ReactElement {
  const { className = '', accessible: _accessible, testID, style, ...rest } = props;
  const Tag = props.role === 'main' ? 'main' : 'div';
  return (
    <Tag
      {...(rest as HTMLAttributes<HTMLElement>)}
      data-testid={testID}
      style={style as CSSProperties}
      className={`view ${className}`}
    />
  );
}
