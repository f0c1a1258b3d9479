import type { Mark } from '@hyrox/domain/timer/replay';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';

export const undoLabel = (kind: Mark['kind']): string =>
  kind === 'lap' ? 'Undo lap' : 'Undo skip';

export function UndoButton({
  kind,
  onPress,
}: {
  kind: Mark['kind'];
  onPress: () => unknown;
}): ReactElement {
  return (
    <Button
      label={undoLabel(kind)}
      icon="arrow-undo"
      variant="quiet"
      size="small"
      onPress={onPress}
    />
  );
}
