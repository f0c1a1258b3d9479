import Papa from 'papaparse';
import { logDay } from '../log/logSummary';
import { isMainWork } from '../log/splits';
import type { Split, WorkoutLog } from '../model/log';
import { splitName, splitWorkText } from '../progress/splitWork';
import { clockText } from '../text/time';

const splitText = (split: Split): string =>
  [splitName(split), splitWorkText(split, 'metric'), clockText(split.elapsedSec)]
    .filter(Boolean)
    .join(' ');

/** Whole seconds and metres, which no spreadsheet's decimal sign can change. */
const COLUMNS: Record<string, (log: WorkoutLog) => string | number | undefined> = {
  date: logDay,
  title: (log) => log.title,
  kind: (log) => log.activity ?? log.kind,
  started_at: (log) => log.startedAt,
  active_sec: (log) => log.activeSec,
  distance_m: (log) => log.totalDistanceM,
  effort: (log) => log.rpe,
  average_heart_rate: (log) => log.averageHeartRate,
  estimate: (log) => (log.asPlanned ? 'yes' : 'no'),
  notes: (log) => log.notes,
  splits: (log) => log.splits.filter(isMainWork).map(splitText).join(' | '),
};

/** The library's own pattern misses a formula that holds a line break. */
const FORMULA = /^(\s*[=+\-@]|[\t\r])/;

/** Without a byte order mark, Excel reads accents as another alphabet. */
export const CSV_HEAD = `${Papa.BYTE_ORDER_MARK}${Object.keys(COLUMNS).join(',')}\r\n`;

/** One line for each log, so that a long history can be written a part at a time. */
export function csvRows(logs: readonly WorkoutLog[]): string {
  const rows = logs.map((log) => Object.values(COLUMNS).map((valueOf) => valueOf(log) ?? ''));
  const quotes = (value: unknown): boolean => typeof value === 'string' && value !== '';
  return rows.length > 0 ? `${Papa.unparse(rows, { escapeFormulae: FORMULA, quotes })}\r\n` : '';
}
