import { type RaceField } from '@hyrox/domain/catalog/fieldSplits';
import { Refusal } from '@hyrox/domain/model/origin';
import { type PacePlan } from '@hyrox/domain/model/pacePlan';
import { type RaceCategory, RACE_CATEGORIES, type Units } from '@hyrox/domain/model/vocabulary';
import { raceTargets } from '@hyrox/domain/race/forecast';
import {
  draftProblem,
  type PaceDraft,
  possibleField,
  withFinishSec,
  withRowSec,
} from '@hyrox/domain/race/paceDraft';
import { pacePlanFor, pacePlanId } from '@hyrox/domain/race/pacePlans';
import { totalSecOf } from '@hyrox/domain/race/segments';
import { useState } from 'react';
import { useLeaveGuard } from '@/hooks/shell/useLeaveGuard';
import { currentOrigin } from '@/store/account';
import { saveBesidePlan } from '@/store/plan';
import { useRecords } from '@/store/records';
import { askToDestroy, attempt, toast, toastWithUndo } from '@/utils/feedback';
import { type PacedRace, usePacedRace } from './usePacedRace';
import { useRaceAhead } from './useRaceAhead';

interface Pacing extends Omit<PacedRace, 'chooseRace'> {
  /** False until saved pace plans have been read, so that none is replaced unseen. */
  ready: boolean;
  draft: PaceDraft;
  categories: readonly RaceCategory[];
  saved: PacePlan | undefined;
  changed: boolean;
  tried: boolean;
  units: Units;
  chooseRace: (value: string) => Promise<void>;
  setFinish: (sec: number | undefined) => void;
  setField: (field: RaceField) => Promise<void>;
  setRow: (row: number, sec: number) => void;
  save: () => Promise<unknown>;
  remove: () => Promise<unknown>;
}

export function usePacing(eventId: string | undefined): Pacing {
  const { trainee, division: own, weeks, enrollment } = useRaceAhead();
  const { races, race, chooseRace } = usePacedRace(eventId);
  const plans = Object.values(useRecords((records) => records.pacePlan));
  const saved = pacePlanFor(plans, race.link);
  const ready = useRecords((records) => records.historyLoaded);
  const [edited, setEdited] = useState<PaceDraft>();
  const [tried, setTried] = useState(false);
  useLeaveGuard(edited !== undefined);

  // The targets of a plan's race feed its simulations, so they keep the plan's category.
  const categories =
    race.isNext && enrollment ? [own.raceCategory] : (race.categories ?? RACE_CATEGORIES);

  function opening(): PaceDraft {
    const usual = categories.includes(own.raceCategory) ? own.raceCategory : categories[0];
    const { raceCategory = usual ?? 'open', sex = own.sex } = saved ?? {};
    const division = { ...own, ...possibleField({ raceCategory, sex }, trainee.sex) };
    const isOwn = race.isNext || raceCategory === own.raceCategory;
    const aims = {
      ...trainee,
      ownTargets: undefined,
      goalSec: isOwn ? trainee.goalSec : undefined,
    };
    return {
      division,
      segments: saved?.segments ?? raceTargets(aims, division, weeks),
      typedSec: {},
    };
  }
  const draft = edited ?? opening();
  const hasOwnRows = Object.keys(draft.typedSec).length > 0;

  const mayDrop = async (): Promise<boolean> =>
    askToDestroy('Drop your changes?', 'The times that you set have not been saved.', 'Drop');

  async function save(): Promise<void> {
    setTried(true);
    const problem = draftProblem(draft);
    if (problem) throw new Refusal(problem);
    const { userId, now, newId } = currentOrigin();
    const { division, segments } = draft;
    const record: PacePlan = {
      ...race.link,
      id: pacePlanId(race.link, plans, newId),
      userId,
      updatedAt: now,
      deleted: false,
      raceCategory: division.raceCategory,
      sex: division.sex,
      segments,
      targetSec: totalSecOf(segments),
    };
    await saveBesidePlan([{ type: 'pacePlan', record }]);
    setEdited(undefined);
    setTried(false);
    toast('Pace plan saved');
  }

  async function remove(): Promise<void> {
    if (
      !saved ||
      !(await askToDestroy('Delete this pace plan?', 'This cannot be undone.', 'Delete'))
    )
      return;
    await saveBesidePlan([{ type: 'pacePlan', record: { ...saved, deleted: true } }]);
    setEdited(undefined);
  }

  return {
    races,
    race,
    ready,
    draft,
    categories,
    saved,
    changed: edited !== undefined,
    tried,
    units: trainee.units,
    chooseRace: async (value) => {
      if (edited && !(await mayDrop())) return;
      setEdited(undefined);
      chooseRace(value);
    },
    setFinish: (sec = NaN) => {
      const next = withFinishSec(draft, sec, trainee);
      // A question would come between two keystrokes, so this one can be taken back instead.
      if (hasOwnRows && next.segments !== draft.segments)
        toastWithUndo('Your own segment times were replaced.', () =>
          setEdited({ ...draft, refusedSec: undefined }),
        );
      setEdited(next);
    },
    setField: async (field) => {
      if (hasOwnRows && !(await mayDrop())) return;
      const division = { ...own, ...possibleField(field, trainee.sex) };
      setEdited(withFinishSec({ ...draft, division }, totalSecOf(draft.segments), trainee));
    },
    setRow: (row, sec) => setEdited(withRowSec(draft, row, sec)),
    save: () => attempt(save),
    remove: () => attempt(remove),
  };
}
