import { type ReactElement, useRef } from 'react';
import { type ScrollView } from 'react-native';
import { KitContents } from '@/components/kits/KitContents';
import {
  LevelChoice,
  LoadSetChoice,
  SessionLengthChoice,
} from '@/components/profile/TrainingChoices';
import { UnitChoices } from '@/components/profile/UnitChoices';
import { RaceGuide } from '@/components/programs/RaceGuide';
import { RacePicker } from '@/components/programs/RacePicker';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { optionsOf } from '@/components/ui/options';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { type Place, useOnboarding } from '@/hooks/profile/useOnboarding';

const PLACES = optionsOf<Place>(['home', 'gym'], {
  home: 'Mostly at home',
  gym: 'Mostly at a gym',
});

/** Whoever mistyped their address lands here with a new account, and needs the way back. */
function SignedInAs(): ReactElement {
  const { email, signingOut, signOut } = useAccountActions();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 pl-1">
      <Text variant="small" className="min-w-40 flex-1">
        Signed in as {email}
      </Text>
      <Button label="Sign out" variant="quiet" size="small" busy={signingOut} onPress={signOut} />
    </View>
  );
}

export default function Onboarding(): ReactElement {
  const { answers, answer, race, chooseRace, categories, errors, finish } = useOnboarding();
  const { place, kits, units } = answers;
  const today = useCalendarDay();
  const scroll = useRef<ScrollView>(null);
  const save = (): unknown => finish(() => scroll.current?.scrollToEnd());

  return (
    <Screen scrollRef={scroll} dock={<Button label="Start training" icon="flash" onPress={save} />}>
      <Header
        label="Welcome"
        title="Your profile"
        subtitle="Every session is fitted to these answers. You can change them in Settings."
      />
      <SignedInAs />
      <LevelChoice value={answers.level} onChange={(level) => answer({ level })} />
      <UnitChoices units={units} onChange={(edit) => answer({ units: edit(units) })} />
      <Section title="Where you train, and with what">
        <Segments
          label="Where you train"
          options={PLACES}
          value={place}
          onChange={(chosen) => answer({ place: chosen })}
        />
        <KitContents
          key={place}
          kit={kits[place]}
          units={units}
          asksWeights={place === 'home'}
          onChange={(kit) => answer({ kits: { ...kits, [place]: kit } })}
        />
      </Section>
      <BelowFold>
        <SessionLengthChoice
          value={answers.defaultDurationMin}
          onChange={(defaultDurationMin) => answer({ defaultDurationMin })}
        />
        <View className="pt-2">
          <Disclosure
            title="What the race is"
            summary="Eight runs of 1 km, with a station after each"
            initiallyOpen
          >
            <RaceGuide />
          </Disclosure>
        </View>
        <LoadSetChoice value={answers.sex} error={errors.sex} onChange={(sex) => answer({ sex })} />
        <Section title="Target race, if you have one">
          <RacePicker race={race} today={today} onChange={chooseRace} />
          {errors.raceDate ? <Notice warning message={errors.raceDate} /> : null}
          {race.date ? (
            <Segments
              label="Race category"
              options={optionsOf(categories)}
              value={answers.raceCategory}
              onChange={(raceCategory) => answer({ raceCategory })}
            />
          ) : null}
        </Section>
      </BelowFold>
    </Screen>
  );
}
