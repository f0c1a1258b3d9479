import {
  type Choice,
  logOfOffer,
  newOutings,
  type Offer,
  offersOf,
} from '@hyrox/domain/files/offers';
import type { Reading } from '@hyrox/domain/files/outing';
import type { Units } from '@hyrox/domain/model/vocabulary';
import { useMemo, useState } from 'react';
import { useActivePlan } from '@/hooks/plan/useActivePlan';
import { useProfile } from '@/hooks/profile/useProfile';
import { useLeaveGuard } from '@/hooks/shell/useLeaveGuard';
import { pickFiles } from '@/services/import/pickFiles';
import { readFiles, type ReadingProgress } from '@/services/import/readFiles';
import { currentOrigin } from '@/store/account';
import { loadHistory, useRecords } from '@/store/records';
import { currentDay } from '@/utils/currentDay';
import { attempt, toast } from '@/utils/feedback';
import { saveImported } from './saveImported';

interface ImportView {
  offers: Offer[];
  refused: Reading[];
  heldCount: number;
  saveCount: number;
  progress?: ReadingProgress;
  isSaving: boolean;
  /** Save was pressed while an offer lacked its day. */
  showsProblems: boolean;
  today: string;
  units: Units;
  pick: () => Promise<unknown>;
  choose: (id: string, choice: Choice) => void;
  save: () => Promise<void>;
}

export function useImportFiles(): ImportView {
  const [readings, setReadings] = useState<Reading[]>([]);
  const [choices, setChoices] = useState<Record<string, Choice>>({});
  const [progress, setProgress] = useState<ReadingProgress>();
  const [showsProblems, setShowsProblems] = useState(false);
  // While they are saved one by one, the offers must not turn into "imported before".
  const [saving, setSaving] = useState<Pick<ImportView, 'offers' | 'heldCount'>>();
  const logs = useRecords((records) => records.logs);
  const plan = useActivePlan();
  const { units } = useProfile();

  const { offers, heldCount } = useMemo(() => {
    if (saving) return saving;
    const outings = readings.flatMap((reading) => reading.outings);
    const { fresh, heldCount } = newOutings(outings, logs);
    const offers = offersOf(fresh, { choices, logs, plan, now: currentOrigin().now });
    return { offers, heldCount };
  }, [saving, readings, choices, logs, plan]);
  const chosen = offers.filter(({ saves }) => saves);
  const leave = useLeaveGuard(chosen.length > 0 && !saving);

  async function pick(): Promise<void> {
    const files = await pickFiles();
    if (!files[0]) return;
    setProgress({ name: files[0].name, share: 0 });
    const [read] = await Promise.all([readFiles(files, setProgress), loadHistory()]);
    setReadings((before) => [...before.filter(({ refusal }) => !refusal), ...read]);
  }

  async function save(): Promise<void> {
    const origin = currentOrigin();
    const made = chosen.flatMap((offer) => (offer.day ? logOfOffer(offer, offer.day, origin) : []));
    if (made.length < chosen.length) {
      setShowsProblems(true);
      return toast('Choose a day for the workout that has none, or leave it out.', {
        tone: 'error',
      });
    }
    setSaving({ offers, heldCount });
    if (!(await attempt(() => saveImported(made, leave)))) setSaving(undefined);
  }

  return {
    ...{ offers, heldCount, progress, showsProblems, units, save },
    refused: readings.filter(({ refusal }) => refusal),
    saveCount: chosen.length,
    isSaving: saving !== undefined,
    today: currentDay(),
    pick: () => attempt(pick).then(() => setProgress(undefined)),
    choose: (id, choice) => setChoices((all) => ({ ...all, [id]: { ...all[id], ...choice } })),
  };
}
