import { type ReactElement, useRef } from 'react';
import { type ScrollView } from 'react-native';
import { KitContents } from '@/components/kits/KitContents';
import {
  LevelChoice,
  LoadSetChoice,
  SessionLengthChoice,
} from '@/components/profile/TrainingChoices';
import { RacePicker } from '@/components/programs/RacePicker';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { optionsOf } from '@/components/ui/options';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { type Place, useOnboarding } from '@/hooks/profile/useOnboarding';

const PLACES = optionsOf<Place>(['home', 'gym'], {
  home: 'Mostly at home',
  gym: 'Mostly at a gym',
});

export default function Onboarding(): ReactElement {
  const { answers, answer, race, chooseRace, categories, errors, finish } = useOnboarding();
  const { place, kits } = answers;
  const today = useCalendarDay();
  const scroll = useRef<ScrollView>(null);

  async function save(): Promise<void> {
    if (await finish()) return;
    if (answers.sex) scroll.current?.scrollToEnd();
    else scroll.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen scrollRef={scroll} dock={<Button label="Start training" icon="flash" onPress={save} />}>
      <Header
        label="Welcome"
        title="Your profile"
        subtitle="Every session is fitted to these answers. You can change them in Settings."
      />
      <LoadSetChoice value={answers.sex} error={errors.sex} onChange={(sex) => answer({ sex })} />
      <LevelChoice value={answers.level} onChange={(level) => answer({ level })} />
      <Section title="Where you train, and with what">
        <Segments
          label="Where you train"
          options={PLACES}
          value={place}
          onChange={(chosen) => answer({ place: chosen })}
        />
        <KitContents
          kit={kits[place]}
          units="metric"
          onChange={(kit) => answer({ kits: { ...kits, [place]: kit } })}
        />
      </Section>
      <BelowFold>
        <SessionLengthChoice
          value={answers.defaultDurationMin}
          onChange={(defaultDurationMin) => answer({ defaultDurationMin })}
        />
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
