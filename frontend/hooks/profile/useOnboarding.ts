import { finishedKit, type KitDraft, typedWeightProblem } from '@hyrox/domain/athlete/kitForm';
import { FULL_GYM } from '@hyrox/domain/athlete/kits';
import { MAX_TITLE_LENGTH } from '@hyrox/domain/model/limits';
import type { Profile } from '@hyrox/domain/model/profile';
import {
  type Level,
  type RaceCategory,
  type Sex,
  type Units,
} from '@hyrox/domain/model/vocabulary';
import { categoriesOf } from '@hyrox/domain/plan/recommend';
import { useState } from 'react';
import { currentOrigin, useAccount } from '@/store/account';
import { saveRecords } from '@/store/records';
import { currentDay } from '@/utils/currentDay';
import { attempt, toast } from '@/utils/feedback';
import { NO_RACE, type RaceChoice, type RaceParams } from '@/hooks/programs/useRaceChoice';
import { useUpcomingEvents } from '@/hooks/races/useRaceData';

export type Place = 'home' | 'gym';

interface Answers {
  level: Level;
  /** No default: a wrong guess would set every load wrong. */
  sex?: Sex;
  place: Place;
  kits: Record<Place, KitDraft>;
  units: Units;
  defaultDurationMin: number;
  raceDate?: string;
  eventId?: string;
  raceCategory: RaceCategory;
}

const FIRST_ANSWERS: Answers = {
  level: 'beginner',
  place: 'home',
  kits: {
    home: { id: 'home', name: 'Home', equipment: ['running_space'], weightsKg: {} },
    gym: FULL_GYM,
  },
  units: 'metric',
  defaultDurationMin: 60,
  raceCategory: 'open',
};

function profileOf(
  { level, place, kits, units, defaultDurationMin, raceDate, eventId, raceCategory }: Answers,
  sex: Sex,
): Profile {
  const { userId, now } = currentOrigin();
  const name = useAccount.getState().email?.split('@')[0] ?? '';
  const [home, gym] = [finishedKit(kits.home), finishedKit(kits.gym)];
  return {
    // The account's own id, so that two devices never make two profiles.
    id: userId,
    userId,
    displayName: name.slice(0, MAX_TITLE_LENGTH),
    level,
    sex,
    equipment: kits[place].equipment,
    kits: place === 'home' ? [home, gym] : [gym, home],
    weekdayKits: [],
    trips: [],
    defaultDurationMin,
    units,
    targetRace: raceDate ? { date: raceDate, eventId, raceCategory } : undefined,
    sparedJoints: [],
    excludedExerciseIds: [],
    shareHealthDefault: false,
    shareActivityDefault: false,
    createdAt: now,
    updatedAt: now,
    deleted: false,
  };
}

interface Onboarding {
  answers: Answers;
  answer: (fields: Partial<Answers>) => void;
  race: Omit<RaceChoice, 'params'>;
  chooseRace: (race: RaceParams) => void;
  /** Those that the chosen race offers. */
  categories: RaceCategory[];
  errors: { sex?: string; raceDate?: string };
  /** Calls `showErrors` when a question about the race is not answered, or wrongly. */
  finish: (showErrors: () => void) => Promise<unknown>;
}

export function useOnboarding(): Onboarding {
  const [given, setGiven] = useState(FIRST_ANSWERS);
  const answer: Onboarding['answer'] = (fields) => setGiven((before) => ({ ...before, ...fields }));
  const { data: events } = useUpcomingEvents();
  const event = events?.find(({ id }) => id === given.eventId);
  const categories = categoriesOf(event);
  const raceCategory =
    categories.find((one) => one === given.raceCategory) ?? categories[0] ?? 'open';
  const answers = { ...given, raceCategory };
  const [tried, setTried] = useState(false);
  const { sex, raceDate } = answers;
  const raceIsPast = raceDate !== undefined && raceDate < currentDay();
  return {
    answers,
    answer,
    race: { date: raceDate, event, events },
    chooseRace: ({ eventId, raceDate: date }) =>
      answer({ eventId, raceDate: date === NO_RACE ? undefined : date }),
    categories,
    errors: {
      sex: tried && !sex ? 'Choose women’s or men’s loads to go on.' : undefined,
      raceDate: raceIsPast
        ? 'That day has passed. Choose a race that is still to come.'
        : undefined,
    },
    finish: async (showErrors) => {
      setTried(true);
      if (!sex || raceIsPast) return showErrors();
      const [weightProblem] = Object.values(answers.kits).flatMap(
        (kit) => typedWeightProblem(kit, answers.units) ?? [],
      );
      if (weightProblem) return toast(weightProblem, { tone: 'error' });
      return attempt(() => saveRecords([{ type: 'profile', record: profileOf(answers, sex) }]));
    },
  };
}
