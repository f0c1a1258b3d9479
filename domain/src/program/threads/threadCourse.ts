import { minutesOn } from '../../athlete/kits';
import { zonesOf } from '../../athlete/paces';
import { sumOf } from '../../model/arithmetic';
import { type Threads } from '../../model/threads';
import { weakSpots } from '../../race/forecast';
import { isStation, withEffortAtMost } from '../notation';
import { weekOn } from '../planDates';
import { relayLegsOf } from '../raceWork';
import { type Day } from '../seasonDays';
import { type Booking, type Course, type Slot, type WeekSetting } from '../course';
import { type SeasonRequest } from '../seasonTypes';
import { unshownWeeksOf } from './strengthGain';
import { NEW_RUNNER_RPE, TRIAL_M, trialSlot, WHOLE_TEST_FROM_MIN } from './benchmarks';
import { easyRunSlot, longRunSlot, offFeetSlot } from './easySessions';
import { mixedSlot } from './mixed';
import { outlineOf, type OutlineWeek } from './outline';
import { qualitySlot, qualityStepOf } from './qualityRun';
import {
  inFives,
  RUNNER_FROM_MIN,
  runningAimsOf,
  runWalkAfter,
  shareEasyRunning,
  startingVolume,
} from './runningVolume';
import { stationRunSlot } from './stationRun';
import { stationRunStepOf } from './stationRunStep';
import { CIRCUIT_WEEKS, strengthSlot } from './strength';
import { isLight, positionOf, suffixOf, type ThreadWeek } from './week';
import { type Name, namesOf, type Runner } from './weekThreads';

/** The running in a session's warm-up. */
const WARM_UP_KM = 0.5;
/** A known runner's week keeps at least this share of their kilometres, however few its days. */
const KEPT_KM_SHARE = 0.75;

const ownDayCount = ({ trainingDays, trainee }: SeasonRequest): number =>
  trainingDays.filter((day) => !trainee.commitments?.some(({ weekday }) => weekday === day)).length;

function slotsFor(
  names: readonly Name[],
  week: ThreadWeek,
  setting: WeekSetting,
  runner: Runner,
): Slot[] {
  const { start, aims, runWalk } = runner;
  const { trainee } = week.plan;
  const has = (name: Name): boolean => names.includes(name);
  // On short days a test would leave the run into stations no time.
  const hasShortDays = week.plan.trainingDays.every(
    (day) => minutesOn(trainee, day) < WHOLE_TEST_FROM_MIN,
  );
  const testsWithLifts = hasShortDays && setting.freshCount > 1;
  const hosts: Name[] = [
    'quality',
    testsWithLifts ? 'strength' : 'stations',
    'stations',
    'strength',
  ];
  const testedIn = week.tests && hosts.find(has);
  const stationStep = stationRunStepOf(week, aims.km, has('quality'));
  const qualityStep = qualityStepOf(week, aims.km);
  const committedMin = sumOf(
    setting.commitments.map(({ kind, minutes }) => (kind === 'run' ? minutes : 0)),
  );
  const fixedKm =
    (has('stations') || setting.rehearses
      ? WARM_UP_KM + (stationStep.runs * stationStep.runM) / 1000
      : 0) +
    (has('quality')
      ? WARM_UP_KM + (week.tests ? TRIAL_M : qualityStep.repeats * qualityStep.distanceM) / 1000
      : 0) +
    (60 * committedMin) / zonesOf(trainee).easy;
  const easyNames = names.filter((name) => name.startsWith('easy'));
  const share = (km: number): ReturnType<typeof shareEasyRunning> =>
    shareEasyRunning(km - fixedKm, has('long') ? aims.longRunMin : 0, easyNames.length, week);
  const { longRunMin, easyRunMins, spareMin: leadInMin } = share(aims.km);
  // Only a runner's own kilometres are worth adding to a session that has other work to do.
  const spareMin = start.isKnown ? share(KEPT_KM_SHARE * aims.km).spareMin : 0;

  function slotOf(name: Name): Slot {
    switch (name) {
      case 'stations':
        return stationRunSlot(
          stationStep,
          {
            lifts: !has('strength') && week.phase !== 'taper',
            test: testedIn === 'stations',
            pickUps: !has('quality'),
            spareMin: has('quality') ? 0 : spareMin,
            hasFewDays: ownDayCount(week.plan) <= 3 && !runWalk,
          },
          week,
        );
      case 'strength':
        return strengthSlot(
          {
            stations: !has('mixed'),
            // A new runner needs two outings a week.
            runWalk:
              has('long') && (has('easy') || week.week <= CIRCUIT_WEEKS) ? undefined : runWalk,
            test: testedIn === 'strength',
            spareMin: has('quality') || has('stations') ? 0 : spareMin,
          },
          week,
        );
      case 'long':
        return longRunSlot({ runMin: longRunMin, runWalk }, suffixOf(week));
      case 'quality':
        return week.tests
          ? trialSlot(week, spareMin)
          : qualitySlot(qualityStep, isLight(week) ? inFives(leadInMin / 2) : leadInMin, week);
      case 'mixed':
        return mixedSlot(week);
      default: {
        const index = easyNames.indexOf(name);
        const runMin =
          runWalk && index === 0 ? RUNNER_FROM_MIN : runWalk ? undefined : easyRunMins[index];
        const hasPickUps = week.phase === 'taper' && names.length === 1;
        return runMin
          ? easyRunSlot(name, { runMin, runWalk, hasPickUps })
          : offFeetSlot(name, trainee);
      }
    }
  }
  return names
    .map(slotOf)
    .map((slot) =>
      runWalk
        ? { ...slot, spec: (occasion) => withEffortAtMost(slot.spec(occasion), NEW_RUNNER_RPE) }
        : slot,
    );
}

/** An easy run in another session's place is this share of the long run. */
const STAND_IN_RUN_SHARE = 0.6;

/** A program's threads, as the sessions that each of this athlete's weeks wants. */
export function threadCourse(
  threads: Threads,
  days: readonly Day[],
  booked: readonly Booking[],
  request: SeasonRequest,
): Course {
  const { trainee, division } = request;
  const { weeks, lastPosition, waveStarts } = outlineOf(days, booked, request);
  const weakParts = weakSpots(trainee, division);
  const focusStations =
    division.raceCategory === 'relay' ? relayLegsOf(division) : weakParts.filter(isStation);
  const start = startingVolume(request);
  const answeredWeek = weekOn(request, trainee.volumeAnsweredOn ?? request.startDate);

  const unshownWeeksBefore = unshownWeeksOf(request);

  function weekOf({ week: number, shiftOf }: WeekSetting): [ThreadWeek, Runner] {
    const elapsedWeeks = number - answeredWeek + shiftOf('long');
    const runWalk = runWalkAfter(elapsedWeeks, start.longestRunMin);
    const week: ThreadWeek = {
      lastPosition,
      waveStarts,
      threads,
      plan: request,
      shiftOf,
      focusStations,
      isWeakRunner: weakParts.includes('run'),
      unshownWeeks: unshownWeeksBefore(number),
      boutMin: runWalk?.runMin,
      ...(weeks[number - 1] as OutlineWeek),
    };
    const steps = positionOf('long', week) - (weeks[answeredWeek - 1]?.position ?? 0);
    return [
      week,
      { start, runWalk, aims: runningAimsOf(start, { weeks: elapsedWeeks, steps }, week) },
    ];
  }

  return {
    weeks: weeks.map(({ week, phase, lighter, aim }) => ({ week, phase, lighter, aim })),
    slotsOf: (setting) => {
      const [week, runner] = weekOf(setting);
      return slotsFor(namesOf(week, setting, runner, request), week, setting, runner);
    },
    easySlot: (setting, lost) => {
      const [, { aims, runWalk }] = weekOf(setting);
      const runMin = Math.max(RUNNER_FROM_MIN, inFives(STAND_IN_RUN_SHARE * aims.longRunMin));
      return easyRunSlot('easy', { runMin, runWalk, hasPickUps: lost.thread === 'quality' });
    },
    takesStepsAfter: (week) => (weeks[week - 1]?.position ?? 0) < (weeks.at(-1)?.position ?? 0),
  };
}
