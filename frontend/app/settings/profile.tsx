import { MAX_TITLE_LENGTH } from '@hyrox/domain/model/limits';
import { type ReactElement } from 'react';
import {
  LevelChoice,
  LoadSetChoice,
  SessionLengthChoice,
} from '@/components/profile/TrainingChoices';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { NumberField } from '@/components/ui/NumberField';
import { Screen } from '@/components/ui/Screen';
import { useProfileForm } from '@/hooks/profile/useProfileForm';

export default function ProfileSettings(): ReactElement {
  const { form, set, fiveKmError, save } = useProfileForm();
  return (
    <Screen dock={<Button label="Save" icon="checkmark-done" onPress={save} />}>
      <Header
        back
        label="Settings"
        title="Profile"
        subtitle="Sessions still to come are fitted again when you save."
      />
      <Field
        label="Name"
        autoComplete="name"
        maxLength={MAX_TITLE_LENGTH}
        value={form.displayName}
        onChangeText={(displayName) => set({ displayName })}
      />
      <NumberField
        kind="clock"
        label="5 km time"
        placeholder="25:30"
        hint="Optional. Your run paces come from it."
        value={form.fiveKmSec}
        error={fiveKmError}
        onChange={(fiveKmSec) => set({ fiveKmSec })}
      />
      <LevelChoice value={form.level} onChange={(level) => set({ level })} />
      <LoadSetChoice value={form.sex} onChange={(sex) => set({ sex })} />
      <SessionLengthChoice
        value={form.defaultDurationMin}
        onChange={(defaultDurationMin) => set({ defaultDurationMin })}
      />
    </Screen>
  );
}
