import { kitsOf } from '@hyrox/domain/athlete/kits';
import { capitalised } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { FileSettings } from '@/components/files/FileSettings';
import { ReminderSettings } from '@/components/plan/ReminderSettings';
import { LimitChoices, limitWords } from '@/components/profile/LimitChoices';
import { UnitChoices } from '@/components/profile/UnitChoices';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Header } from '@/components/ui/Header';
import { ListCard } from '@/components/ui/ListCard';
import { optionsOf } from '@/components/ui/options';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useReminderSettings } from '@/hooks/plan/useReminderSettings';
import { useSettings } from '@/hooks/profile/useSettings';
import { chooseTheme, type ThemeChoice, useThemeChoice } from '@/hooks/shell/useTheme';

const THEME_CHOICES = optionsOf<ThemeChoice>(['dark', 'light', 'system']);

export default function Settings(): ReactElement {
  const { profile, email, change, openPrivacy } = useSettings();
  const { choice: theme } = useThemeChoice();
  const reminders = useReminderSettings();
  const { displayName, level, sex, defaultDurationMin, units } = profile;
  return (
    <Screen>
      <Header back label={displayName || 'Your app'} title="Settings" />
      <ListCard
        icon="person"
        title="Profile"
        detail={`${capitalised(level)} · ${sex}’s loads · ${defaultDurationMin} min`}
        onPress={() => router.push('/settings/profile')}
      />
      <ListCard
        icon="barbell"
        title="Kits"
        detail={kitsOf(profile)
          .map(({ name }) => name)
          .join(' · ')}
        onPress={() => router.push('/settings/kits')}
      />
      <Disclosure
        title="Limits"
        summary={
          capitalised(limitWords(profile).join(' · ')) || 'Sore joints, exercises to leave out'
        }
      >
        <LimitChoices limits={profile} onChange={(limits) => change(() => limits)} />
      </Disclosure>
      <Section title="Appearance" hint="Light is easier to read in the sun.">
        <Segments label="Theme" options={THEME_CHOICES} value={theme} onChange={chooseTheme} />
      </Section>
      <UnitChoices
        units={units}
        onChange={(edit) => change((own) => ({ units: edit(own.units) }))}
      />
      <Section
        title="Sharing"
        hint="What a finished workout starts with. Both are stand-ins: nothing leaves this device."
      >
        <Card dense>
          <Toggle
            label="Share to health store"
            value={profile.shareHealthDefault}
            onChange={(shareHealthDefault) => change(() => ({ shareHealthDefault }))}
          />
          <Toggle
            label="Share to activity service"
            value={profile.shareActivityDefault}
            onChange={(shareActivityDefault) => change(() => ({ shareActivityDefault }))}
          />
        </Card>
        <ListCard
          icon="link"
          title="Connected services"
          detail="Health store, activity service and watch"
          onPress={() => router.push('/settings/services')}
        />
      </Section>
      <FileSettings />
      <Section title="Reminders">
        <ReminderSettings {...reminders} />
      </Section>
      <Section title="Help and account">
        <ListCard
          icon="mail"
          title="Contact"
          detail="Write to support"
          onPress={() => router.push('/settings/contact')}
        />
        <ListCard
          icon="cloud-done"
          title="Account and sync"
          detail={email}
          onPress={() => router.push('/settings/account')}
        />
        <ListCard
          icon="shield-checkmark"
          title="Privacy"
          detail="What is kept, and why"
          onPress={openPrivacy}
        />
      </Section>
      <Text variant="small" className="px-2 pt-2 text-center">
        Not affiliated with HYROX. General training guidance, not medical advice.
      </Text>
    </Screen>
  );
}
