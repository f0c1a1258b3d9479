import { MAX_TITLE_LENGTH } from '@hyrox/domain/model/limits';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import {
  LevelChoice,
  LoadSetChoice,
  SessionLengthChoice,
} from '@/components/profile/TrainingChoices';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { useProfileForm } from '@/hooks/profile/useProfileForm';

export default function ProfileSettings(): ReactElement {
  const { draft: form, set, save } = useProfileForm('Profile saved');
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
      <ListCard
        icon="speedometer"
        title="Where you are now"
        detail="5 km time, lifts, last race and goal"
        onPress={() => router.push('/intake')}
      />
      <ListCard
        icon="calendar"
        title="My week"
        detail="Each day’s time, kit and classes"
        onPress={() => router.push('/my-week')}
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
