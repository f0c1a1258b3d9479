import { type ReactElement } from 'react';
import { Button } from './Button';

interface Props {
  /** The rows that are not shown yet. */
  left: number;
  onPress: () => void;
}

export function ShowMore({ left, onPress }: Props): ReactElement | null {
  if (left <= 0) return null;
  return (
    <Button variant="quiet" size="small" label={`Show more (${left} left)`} onPress={onPress} />
  );
}
