import { exerciseOf } from '../catalog/exercises';
import { RACE_RUN_M, STATION_STANDARDS } from '../catalog/raceStandards';
import { sumOf } from '../model/arithmetic';
import { STATION_IDS, type StationId } from '../model/vocabulary';
import { type BlockSpec, type ItemSpec } from '../model/workoutSpec';
import { mainSecOf } from '../workout/bookendTime';
import { blockSec, itemSec } from '../workout/estimate';
import { fitBlock } from '../workout/fitBlock';
import { asRehearsal } from '../workout/rehearsal';
import { isWithinReach } from '../workout/setting';
import { hasEngine } from './choose';
import { isWithin } from './designs/design';
import { WAYS } from './designs/race';
import { stationShare } from './intent';
import { type Making } from './making';
import { RPE } from './request';
import { type Idea, timeAllowed } from './whole';

// prettier-ignore
const SIMULATIONS = [
  { share: 1, name: 'Full' }, { share: 0.75, name: 'Three-quarter' }, { share: 0.5, name: 'Half' },
];
/** With fewer real stations, a part of the race is better trained by repeating those that are at hand. */
const SIMULATION_LEAST_STATIONS = 6;
/** Of the main time. A simulation that is further off is not worth fitting. */
const SIMULATION_MOST_MISS = 0.2;

export const isAtHand = (station: StationId, { setting }: Making): boolean =>
  isWithinReach(exerciseOf(station), setting);

/** The whole race, or the same share of each part of it. */
export function* simulations(making: Making): Generator<Idea> {
  const { request, setting } = making;
  const isEquipped =
    STATION_IDS.filter((station) => isAtHand(station, making)).length >=
      SIMULATION_LEAST_STATIONS && hasEngine(setting);
  const { purpose, format, note } = WAYS.stamina;
  for (const { share, name } of SIMULATIONS) {
    if (share < 1 && (!isEquipped || (share > 0.5 && setting.trainee.level === 'beginner')))
      continue;
    const items = STATION_IDS.flatMap((exerciseId): ItemSpec[] => {
      const { measure, amount } = STATION_STANDARDS[exerciseId];
      const raceLoadShare = stationShare(exerciseOf(exerciseId), { format }, setting, request);
      return [
        { exerciseId: 'run', distanceM: RACE_RUN_M * share, paceZone: 'race' },
        { exerciseId, [measure]: Math.round(amount * share), raceLoadShare },
      ];
    });
    const sec = sumOf(items.map((item) => itemSec(item, setting.trainee)));
    if (Math.abs(sec / mainSecOf(request.durationMin) - 1) > SIMULATION_MOST_MISS) continue;
    const spec: BlockSpec = { title: 'Race order', note, format, rounds: 1, items };
    const block = fitBlock(spec, { ...setting, rpe: RPE.steady });
    const [under, over] = timeAllowed(request.durationMin);
    const overSec = blockSec(block, setting.trainee) - mainSecOf(request.durationMin);
    if (isWithin(overSec, [-under, over]))
      yield {
        title: `${name} simulation`,
        purpose,
        main: [asRehearsal(block, setting)],
        strain: 0,
      };
  }
}
