import { type PlanEnrollment } from '@hyrox/domain/model/plan';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { type TemplateSummary } from '@hyrox/domain/model/program';
import { type Level, LEVELS, type RaceCategory } from '@hyrox/domain/model/vocabulary';
import {
  categoriesOf,
  isTooClose,
  type Recommendation,
  recommendProgram,
  usualStart,
} from '@hyrox/domain/plan/recommend';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useRecords } from '@/store/records';
import { useActivePlan } from '@/hooks/plan/useActivePlan';
import { usePastPlans } from '@/hooks/plan/usePastPlans';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useProfile } from '@/hooks/profile/useProfile';
import { usePreparedOutline } from './useProgramOutline';
import { type Fetched, usePrograms } from './usePrograms';
import { type RaceChoice, type RaceParams, useRaceChoice } from './useRaceChoice';

type Filters = { category?: string; level?: string };

export interface PlansTab {
  today: string;
  plan: DerivedPlan | undefined;
  finished: PlanEnrollment[];
  race: RaceChoice;
  raceTooClose: boolean;
  /** The athlete has a race to aim at, and no plan for it yet. */
  hasTarget: boolean;
  categories: RaceCategory[];
  category: RaceCategory;
  level: Level;
  catalogue: Fetched<TemplateSummary[]>;
  recommendation: Recommendation | undefined;
  others: TemplateSummary[];
  filter: (filters: Filters & RaceParams) => void;
  openProgram: (id: string) => void;
}

/** A race picked here gives way when the athlete's own is set, moved or cleared, as starting a plan does. */
function useFollowedTarget(date: string | undefined): void {
  const navigation = useNavigation<{ setParams: (params: RaceParams) => void }>();
  const seen = useRef(date);
  useEffect(() => {
    if (seen.current !== date) navigation.setParams({ eventId: undefined, raceDate: undefined });
    seen.current = date;
  }, [navigation, date]);
}

/** The filters live in the route, so that a link can set them and going back keeps them. */
export function usePlansTab(): PlansTab {
  const asked = useLocalSearchParams<Filters>();
  const profile = useProfile();
  const today = useCalendarDay();
  const plan = useActivePlan();
  const finished = usePastPlans();
  const logs = useRecords((records) => records.logs);
  const race = useRaceChoice();
  const catalogue = usePrograms();
  useFollowedTarget(profile.targetRace?.date);

  const categories = categoriesOf(race.event);
  const wanted =
    asked.category ?? plan?.enrollment.division.raceCategory ?? profile.targetRace?.raceCategory;
  const category = categories.find((each) => each === wanted) ?? categories[0] ?? 'open';
  const level = LEVELS.find((each) => each === asked.level) ?? profile.level;
  const shown = (catalogue.data ?? [])
    .filter((each) => each.raceCategory === category && each.level === level)
    .sort((a, b) => a.weeks - b.weeks || a.sessionsPerWeek - b.sessionsPerWeek);
  const recommendation = recommendProgram(shown, {
    level: profile.level,
    today,
    startDate: usualStart(logs, today, race.date),
    raceDate: race.date,
    trainedDays: logs.map(({ localDate }) => localDate),
  });
  usePreparedOutline(recommendation?.template.id);

  return {
    today,
    plan,
    finished,
    race,
    raceTooClose: race.date !== undefined && isTooClose(today, race.date),
    hasTarget: !plan && (profile.targetRace?.date ?? today) > today,
    categories,
    category,
    level,
    catalogue,
    recommendation,
    others: shown.filter((each) => each !== recommendation?.template),
    filter: (filters) => router.setParams(filters),
    openProgram: (id) => router.push({ pathname: '/program/[id]', params: { id, ...race.params } }),
  };
}
