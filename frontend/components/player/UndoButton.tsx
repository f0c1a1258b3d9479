import type { Mark } from '@hyrox/domain/timer/replay';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';

export function UndoButton({ kind, onPress }: { kind: Mark['kind']; onPress: () => unknown }): ReactElement {
  const label = kind === 'lap' ? 'Undo lap' : 'Undo skip';
  return <Button label={label} icon="arrow-undo" variant="quiet" size="small" onPress={onPress} />;
}
