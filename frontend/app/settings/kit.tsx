import { useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { KitContents } from '@/components/kits/KitContents';
import { SledLaneField } from '@/components/kits/SledLaneField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Toggle } from '@/components/ui/Toggle';
import { useKitForm } from '@/hooks/profile/useKitForm';

/** A kit's name has to fit on a chip. */
const MAX_NAME_LENGTH = 24;

export default function KitSettings(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { kit, setKit, fields, isNew, isUsual, asUsual, setAsUsual, nameError, save, remove } =
    useKitForm(id);
  return (
    <Screen dock={<Button label="Save kit" icon="checkmark-done" onPress={save} />}>
      <Header
        back
        label="Kits"
        title={isNew ? 'New kit' : 'Edit kit'}
        actions={
          remove && (
            <IconButton label="Remove kit" icon="trash-outline" color="warning" onPress={remove} />
          )
        }
      />
      <Field
        label="Kit name"
        placeholder="Hotel, garage, club…"
        maxLength={MAX_NAME_LENGTH}
        value={kit.name}
        error={nameError}
        onChangeText={(name) => setKit({ ...kit, name })}
      />
      <Section title="Equipment">
        <KitContents kit={kit} units={fields.draft.units} onChange={setKit} />
      </Section>
      {kit.equipment.includes('sled') && <SledLaneField {...fields} />}
      {!isUsual && (
        <Card dense>
          <Toggle
            label="Make this my usual kit"
            hint="Used on every day that has no other."
            value={asUsual}
            onChange={setAsUsual}
          />
        </Card>
      )}
    </Screen>
  );
}
