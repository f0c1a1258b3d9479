import { comingRuns } from '@hyrox/domain/files/comingRuns';
import type { DatedWorkout } from '@hyrox/domain/files/watchFiles';
import type { DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { countOf } from '@hyrox/domain/text/words';
import { type MadeFile } from '@/services/export/madeFile';
import { shareFile } from '@/services/export/shareFile';
import { currentOrigin } from '@/store/account';
import { loadHistory, loadLogs, useRecords } from '@/store/records';
import { currentTrainee } from '@/store/trainee';
import { currentDay } from '@/utils/currentDay';
import { ask, attempt, toast } from '@/utils/feedback';

async function handOver(make: () => Promise<MadeFile>): Promise<void> {
  await attempt(async () => {
    const file = await make();
    if ((await shareFile(file)) === 'downloaded') toast(`Downloading ${file.name}`);
  });
}

async function agrees(title: string, message: string): Promise<boolean> {
  return (
    (await ask({ title, message, choices: [{ label: 'Get the file', value: true }] })) === true
  );
}

const HOW_TO_LOAD =
  'The app cannot reach your watch itself. With a Garmin, connect it to a computer and copy';
const NOT_TRIED =
  'to GARMIN/NewFiles. Other makers differ, and some take none. No real watch has been tried.';

export async function sendToWatch(runs: readonly DatedWorkout[]): Promise<void> {
  const isOne = runs.length === 1;
  const title = isOne ? 'A FIT workout file' : `${countOf(runs.length, 'FIT workout')}, in a ZIP`;
  const what = isOne ? 'the file' : 'the unpacked files';
  if (!(await agrees(title, `${HOW_TO_LOAD} ${what} ${NOT_TRIED}`))) return;
  await handOver(async () => {
    const { watchFileOf } = await import('@hyrox/domain/files/watchFiles');
    const { name, bytes } = watchFileOf(runs, currentTrainee().units, currentOrigin().now);
    return { name, content: bytes };
  });
}

export async function sendWeekToWatch(plan: DerivedPlan): Promise<void> {
  const runs = comingRuns(plan, currentDay());
  if (runs.length > 0) await sendToWatch(runs);
  else toast('No runs are planned in the next 7 days.');
}

const CALENDAR_ADVICE =
  'Each session is an all-day event. When the plan changes, import a new file to update them. A session that has left the plan stays behind, so use a calendar of its own.';

export async function exportCalendar(plan: DerivedPlan): Promise<void> {
  if (!(await agrees('A calendar file', CALENDAR_ADVICE))) return;
  await handOver(async () => {
    const { calendarFile } = await import('@hyrox/domain/files/calendarFile');
    const content = calendarFile(plan, currentTrainee().units, currentOrigin().now);
    return { name: 'training-plan.ics', content };
  });
}

/** Years of whole logs would not fit in a phone's memory at once. */
const LOGS_AT_A_TIME = 200;

export function exportLogs(): Promise<void> {
  return handOver(async () => {
    const [{ CSV_HEAD, csvRows }] = await Promise.all([
      import('@hyrox/domain/files/logsCsv'),
      loadHistory(),
    ]);
    const ids = useRecords.getState().logs.map(({ id }) => id);
    let content = CSV_HEAD;
    for (let from = 0; from < ids.length; from += LOGS_AT_A_TIME)
      content += csvRows(await loadLogs(ids.slice(from, from + LOGS_AT_A_TIME)));
    return { name: `training-logs-${currentDay()}.csv`, content };
  });
}
