import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { LogEditing } from '@/hooks/progress/useLogForm';

export function SaveDock({ label, editing }: { label: string; editing: LogEditing }): ReactElement {
  return (
    <>
      {editing.failure ? <Notice warning message={editing.failure} /> : null}
      <Button label={label} icon="checkmark" busy={editing.saving} onPress={editing.save} />
    </>
  );
}
