import { runningOf } from '../athlete/running';
import { type Trainee } from '../athlete/trainee';
import { dayAndMonth } from '../calendar/dayLabels';
import { type TimedPart } from '../catalog/fieldSplits';
import { type Division } from '../model/plan';
import { RACE_PART_LABELS } from '../text/labels';
import { clockText } from '../text/time';
import { type Forecast, type Verdict } from './forecast';
import { partnerOf } from './today';

export const partLabel = (part: TimedPart): string =>
  part === 'roxzone' ? 'Roxzone' : RACE_PART_LABELS[part];

export const VERDICT_LABELS: Record<Verdict, string> = {
  realistic: 'Realistic',
  stretch: 'A stretch',
  out_of_reach: 'Out of reach',
};

export const FORECAST_CREDIT =
  'Gains follow 8,434 people with two races, from results gathered by douxsh/hyrox-race-analysis. They show what is possible, and promise nothing.';

export function verdictText({ verdict, todaySec }: Forecast, goalSec: number): string {
  if (goalSec >= todaySec)
    return 'You are already that quick. Keep training, and consider a bolder goal.';
  const needs = `It needs ${clockText(todaySec - goalSec)}, or ${Math.max(1, Math.round(100 * (1 - goalSec / todaySec)))}%, off today’s time.`;
  if (verdict === 'realistic') return `${needs} Many athletes gain that much in this time.`;
  return verdict === 'stretch'
    ? `${needs} That takes a plan with few missed weeks, and a good day.`
    : `${needs} Few gain that much in this time, so your paces aim at the forecast.`;
}

function runningBasis(trainee: Trainee): string | undefined {
  const { speed, form } = trainee.ability;
  const time = clockText(runningOf(trainee).fiveKmSec);
  if (!speed)
    return form.parts.run ? undefined : `A 5 km time of ${time}, guessed from your level.`;
  if (speed.source === 'logs')
    return `A 5 km time of ${time}, from your run on ${dayAndMonth(speed.day)}.`;
  return speed.source === 'answer' && !form.lastRace ? `Your 5 km time of ${time}.` : undefined;
}

/** What a forecast rests on, a sentence apiece. */
export function forecastBasis(trainee: Trainee, division: Division): string[] {
  const { lastRace, simulation, testedOn } = trainee.ability.form;
  const splits = lastRace?.hasSplits ? ', with its splits' : '';
  return [
    lastRace && `Your last race, ${clockText(lastRace.finishSec)}${splits}.`,
    runningBasis(trainee),
    simulation && `Your simulation on ${dayAndMonth(simulation.day)}.`,
    testedOn && `Your station test on ${dayAndMonth(testedOn)}.`,
    !lastRace?.hasSplits &&
      !simulation &&
      'Stations that you have not timed are taken from finishers like you.',
    partnerOf(trainee, division) &&
      'Your partner: you run at the slower one’s pace, and share the stations.',
    division.raceCategory === 'relay' && 'Three teammates as quick as you.',
  ].filter((line) => typeof line === 'string' && line !== '') as string[];
}
