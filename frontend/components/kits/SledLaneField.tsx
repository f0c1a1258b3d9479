import { type ReactElement } from 'react';
import { NumberField } from '@/components/ui/NumberField';
import { type ProfileFields } from '@/hooks/profile/useProfileDraft';

export function SledLaneField({ draft, set, errors }: ProfileFields): ReactElement {
  return (
    <NumberField
      kind="decimal"
      label="Sled lane (m)"
      hint="One length at your gym, so that sled work comes in whole lengths. The race’s is 12.5 m."
      unit="m"
      value={draft.sledLaneM}
      error={errors.sledLaneM}
      onChange={(sledLaneM) => set({ sledLaneM })}
    />
  );
}
