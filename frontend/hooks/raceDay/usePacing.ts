import { Refusal } from '@hyrox/domain/model/origin';
import { type PacePlan } from '@hyrox/domain/model/pacePlan';
import { type Units } from '@hyrox/domain/model/vocabulary';
import {
  draftFor,
  draftProblem,
  openingDraft,
  type PaceDraft,
  pacePlanId,
  possibleField,
  type RaceField,
  withSegmentText,
  withTargetText,
} from '@hyrox/domain/pacing/paceDraft';
import { totalSecOf } from '@hyrox/domain/pacing/segments';
import { useState } from 'react';
import { currentOrigin } from '@/store/account';
import { saveRecords, useRecords } from '@/store/records';
import { askToDestroy, attempt, toast, toastWithUndo } from '@/utils/feedback';
import { useDivision } from '@/hooks/profile/useDivision';
import { useLeaveGuard } from '@/hooks/shell/useLeaveGuard';
import { useSavedPacePlan } from './usePacePlans';
import { useProfile } from '@/hooks/profile/useProfile';
import { type PacedRace, type RaceParams, usePacedRace } from './usePacedRace';

interface Pacing extends PacedRace {
  /** False until saved pace plans have been read, so that none is replaced unseen. */
  ready: boolean;
  draft: PaceDraft;
  saved: PacePlan | undefined;
  changed: boolean;
  units: Units;
  setTarget: (text: string) => void;
  setField: (field: RaceField) => void;
  setSegment: (index: number, text: string) => void;
  save: () => Promise<unknown>;
  remove: () => Promise<unknown>;
}

export function usePacing(params: RaceParams): Pacing {
  const profile = useProfile();
  const usualDivision = useDivision();
  const choice = usePacedRace(params);
  const { link, division = usualDivision } = choice.race;
  const saved = useSavedPacePlan(link);
  const ready = useRecords((records) => records.historyLoaded);
  const [edits, setEdits] = useState<{ race: string; draft: PaceDraft }[]>([]);
  const race = choice.race.value;
  // A race with no plan of its own takes over the latest edit.
  const edit = edits.find((each) => each.race === race) ?? (saved ? undefined : edits.at(-1));
  const edited = edit?.draft;
  const draft = edited ?? openingDraft(saved, profile, division);
  useLeaveGuard(edits.length > 0);

  function setEdited(next: PaceDraft | undefined): void {
    const others = edits.filter((each) => each !== edit);
    setEdits(next ? [...others, { race, draft: next }] : others);
  }

  /** Sharing the time out afresh replaces what was set segment by segment, so it can be taken back. */
  function reshare(next: PaceDraft): void {
    if (next.segments !== draft.segments && Object.keys(draft.segmentTexts).length > 0)
      toastWithUndo('Your own segment times were replaced.', () =>
        setEdited({ ...draft, targetText: undefined }),
      );
    setEdited(next);
  }

  async function save(): Promise<void> {
    const problem = draftProblem(draft);
    if (problem) throw new Refusal(problem);
    const { userId, now } = currentOrigin();
    const { raceCategory, sex, segments } = draft;
    const record: PacePlan = {
      ...link,
      id: saved?.id ?? pacePlanId(link),
      userId,
      updatedAt: now,
      deleted: false,
      raceCategory,
      sex,
      segments,
      targetSec: totalSecOf(segments),
    };
    await saveRecords([{ type: 'pacePlan', record }]);
    setEdited(undefined);
    toast('Pace plan saved');
  }

  async function remove(): Promise<void> {
    if (
      !saved ||
      !(await askToDestroy('Delete this pace plan?', 'This cannot be undone.', 'Delete'))
    )
      return;
    await saveRecords([{ type: 'pacePlan', record: { ...saved, deleted: true } }]);
    setEdited(undefined);
  }

  return {
    ...choice,
    ready,
    draft,
    saved,
    changed: edited !== undefined,
    units: profile.units,
    setTarget: (text) => reshare(withTargetText(draft, text)),
    setField: (field) =>
      reshare(draftFor(possibleField(field, profile.sex), totalSecOf(draft.segments))),
    setSegment: (index, text) => setEdited(withSegmentText(draft, index, text)),
    save: () => attempt(save),
    remove: () => attempt(remove),
  };
}
