import { exerciseOf } from '../catalog/exercises';
import { sumOf } from '../model/arithmetic';
import { STATION_IDS, type StationId, type TrainingFocus } from '../model/vocabulary';
import { RACE_PART_LABELS } from '../text/labels';
import { listOf } from '../text/words';
import { itemsOf } from '../workout/items';
import { type Chosen, chooseFor, hasEngine, movementOf } from './choose';
import { type Design, isWithin, type Move } from './designs/design';
import { ENGINE, ROWS } from './designs/moves';
// prettier-ignore
import { FLOOR_RUNS, FLOOR_WAYS, lastResort, LIFT_FIRST, MINUTES_A_STATION, type Shape, SHAPES, STATION_ORDER, stationsFor, WAYS } from './designs/race';
import { ideasFrom } from './fromDesigns';
import { type Making } from './making';
import { isAtHand, simulations } from './simulations';
import { type Idea } from './whole';

const SIMULATION_EVERY = 3;
/** The places of the stations that go before their order, and how far chance moves a station on each try. */
const PLACES = {
  strengthSledPush: -6,
  sled: -2,
  unloaded: 6,
  atHand: -1,
  chances: [3, 5, 8],
  wildChances: [40, 40, 40],
};
const THREE_SETS_FROM_MIN = 20;
const ENOUGH_STATIONS = 6;
const PART_NAMES = ['Part A', 'Part B', 'Part C'];

/** What a race-style workout is made from. */
interface Race {
  focus: TrainingFocus;
  /** The stations that can be done or stood in for, the most wanted first. */
  moves: ReadonlyMap<StationId, Move>;
  onFloor: boolean;
  hasSled: boolean;
  liftsFirst: boolean;
}

const nameOf = (station: StationId): string =>
  station === 'ski' ? RACE_PART_LABELS.ski : RACE_PART_LABELS[station].toLowerCase();

/** Each wanted station that the kit can do or stand in for, with no movement twice. */
function stationMoves(
  wanted: readonly StationId[],
  isNamed: boolean,
  { focus, liftsFirst }: Pick<Race, 'focus' | 'liftsFirst'>,
  making: Making,
): Map<StationId, Move> {
  const [moves, beside] = [new Map<StationId, Move>(), [] as Chosen[]];
  const use = WAYS[focus];
  const engine = chooseFor({ move: ENGINE, beside, taken: new Set(), use }, making);
  const taken = new Set(engine && [movementOf(engine.exercise)]);
  // There is no door frame beside a track, so without kit to row with there is no row.
  const row = chooseFor({ move: ROWS, beside, taken, use }, { ...making, takesSpares: false });
  if (engine?.exercise.equipment === 'running_space' && !row && !isNamed) taken.add('row');
  const realFirst = [...wanted].sort(
    (a, b) => Number(isAtHand(b, making)) - Number(isAtHand(a, making)),
  );
  for (const station of realFirst) {
    const pick = (move?: Move): Chosen | undefined =>
      move && chooseFor({ move, beside, taken, use }, making);
    const chosen =
      pick(stationsFor(focus)[station]) ?? pick(isNamed ? lastResort(station) : undefined);
    if (!chosen) continue;
    const { exercise, base } = chosen;
    moves.set(station, { options: { [exercise.id]: base }, part: station });
    beside.push(chosen);
    taken.add(movementOf(exercise));
    // With a pull among the stations, the opening lifts have the push-ups.
    if (liftsFirst && station === 'sled_pull') taken.add('push_up');
  }
  return new Map([...moves].sort(([a], [b]) => wanted.indexOf(a) - wanted.indexOf(b)));
}

function placeOf(station: StationId, inOrder: number, { focus }: Race, making: Making): number {
  if (focus === 'strength' && station === 'sled_push') return PLACES.strengthSledPush;
  const isLight = focus === 'strength' && station === 'burpee_broad_jump';
  if (isLight) return inOrder + PLACES.unloaded;
  if (!isAtHand(station, making)) return inOrder;
  return station === 'sled_push' || station === 'sled_pull' ? PLACES.sled : PLACES.atHand;
}

const isLegWork = (move?: Move): boolean =>
  Object.keys(move?.options ?? {}).some(
    (id) => id === 'sled_push' || ['squat', 'lunge'].includes(exerciseOf(id).pattern),
  );

/** `count` stations in race order. Leg stations are passed over once they are half of them. */
function drawStations(count: number, chance: number, race: Race, making: Making): StationId[] {
  const ranked = [...race.moves.keys()]
    .map((station, inOrder) => ({
      station,
      place: placeOf(station, inOrder, race, making) - making.random() * chance,
    }))
    .sort((a, b) => a.place - b.place)
    .map(({ station }) => station);
  const extraLegs = ranked
    .filter((id) => isLegWork(race.moves.get(id)))
    .slice(Math.ceil(count / 2));
  const first = [...ranked.filter((id) => !extraLegs.includes(id)), ...extraLegs].slice(0, count);
  return STATION_IDS.filter((station) => first.includes(station));
}

function titleOf(stations: readonly StationId[], { focus }: Race, making: Making): string {
  if (stations.length <= 2 && stations.every((station) => isAtHand(station, making)))
    return `{lead} into ${listOf(stations.map(nameOf))}`;
  return `{lead} into ${focus === 'strength' ? 'strength stations' : 'stations'}`;
}

function designOf(shape: Shape, chance: number, race: Race, making: Making): Design {
  const { focus, moves, onFloor, liftsFirst } = race;
  const stations = drawStations(sumOf(shape.stations), chance, race, making);
  const { purpose, ...way } = { ...WAYS[focus], ...(onFloor && FLOOR_WAYS[focus]) };
  const left = [...stations];
  const blocks = shape.stations.map((count, part) => {
    const runs = ((onFloor && FLOOR_RUNS[part % FLOOR_RUNS.length]) || [ENGINE]).map(
      (run): Move => ({ ...run, part: 'run' }),
    );
    const menu = left
      .splice(0, count)
      .flatMap((id, place) => [runs[place % runs.length], moves.get(id)]);
    return {
      ...way,
      title: shape.stations.length === 1 ? 'Race order' : PART_NAMES[part],
      menus: [menu.filter((move) => move !== undefined)],
      count: shape.rounds,
    };
  });
  const { minutes } = shape;
  return liftsFirst
    ? {
        title: LIFT_FIRST.title,
        purpose: LIFT_FIRST.purpose,
        minutes,
        blocks: [LIFT_FIRST.blocks[moves.has('sled_pull') ? 'push' : 'pull'], ...blocks],
      }
    : { title: titleOf(stations, race, making), purpose, minutes, blocks };
}

/** Heavy stations and floor cardio only add up to something when they are repeated. */
function leastRounds(
  stations: number,
  { focus, onFloor, hasSled }: Race,
  durationMin: number,
): number {
  if (focus !== 'strength') return onFloor ? (stations === 1 ? 3 : 2) : 1;
  const isTight = durationMin < THREE_SETS_FROM_MIN || (hasSled && stations > 1);
  return isTight ? 2 : 3;
}

/** The shapes that there are stations for, with the rounds and minutes that they have in this race. */
function shapesFor(race: Race, durationMin: number): Shape[] {
  const liftMin = race.liftsFirst ? LIFT_FIRST.takesMin : 0;
  return SHAPES.flatMap(({ stations, rounds, minutes }): Shape[] => {
    const least = Math.max(rounds[0], leastRounds(sumOf(stations), race, durationMin));
    const hasRoom = !race.liftsFirst || stations.length < PART_NAMES.length;
    return hasRoom && sumOf(stations) <= race.moves.size && least <= rounds[1]
      ? [
          {
            stations,
            rounds: [least, rounds[1]],
            minutes: [minutes[0] + liftMin, minutes[1] + 2 * liftMin],
          },
        ]
      : [];
  });
}

function fewestStations({ focus, moves, liftsFirst, hasSled }: Race, durationMin: number): number {
  const minutes = durationMin - (liftsFirst ? LIFT_FIRST.takesMin : 0);
  const byTime = Math.ceil(minutes / MINUTES_A_STATION[focus]);
  // A heavy sled takes the time of two other stations, and one lift alone is no workout.
  const wanted = focus !== 'strength' ? byTime : hasSled ? byTime - 1 : Math.max(2, byTime);
  return Math.min(moves.size, ENOUGH_STATIONS, wanted);
}

function* stationRepeats(making: Making): Generator<Idea> {
  const { stations = [], durationMin, ease } = making.request;
  const named = STATION_IDS.filter((station) => stations.includes(station));
  // Nothing is heavy on an eased day.
  const asked = ease && making.request.focus === 'strength' ? 'stamina' : making.request.focus;
  const focus = stations.includes('run') ? 'endurance' : asked;
  const liftsFirst =
    focus === 'strength' && named.length === 0 && durationMin >= LIFT_FIRST.fromMin;
  const moves = stationMoves(
    named.length > 0 ? named : STATION_ORDER[focus],
    named.length > 0,
    { focus, liftsFirst },
    making,
  );
  const race = {
    focus,
    moves,
    liftsFirst,
    onFloor: !hasEngine(making.setting),
    hasSled: isAtHand('sled_push', making),
  };
  const shapes = shapesFor(race, durationMin);
  const ideasIn = (some: readonly Shape[], chances = PLACES.chances): Generator<Idea> =>
    ideasFrom(
      chances.flatMap((chance) => some.map((shape) => designOf(shape, chance, race, making))),
      making,
    );
  if (named.length === 0) {
    const fewest = fewestStations(race, durationMin);
    yield* ideasIn(
      shapes.filter(
        (shape) => isWithin(durationMin, shape.minutes) && sumOf(shape.stations) >= fewest,
      ),
    );
    // Where those are used up by regenerating, any shape and any stations will do.
    return yield* ideasIn(shapes, PLACES.wildChances);
  }
  // As many of the named stations as there is time for.
  for (let count = moves.size, isFound = false; count > 0 && !isFound; count--)
    for (const idea of ideasIn(shapes.filter((shape) => sumOf(shape.stations) === count))) {
      const done = itemsOf(idea.main).map((item) => item.standsInFor ?? item.exerciseId);
      const left = listOf(
        named.filter((id) => !done.includes(id)).map((id) => RACE_PART_LABELS[id]),
      );
      isFound = true;
      yield left
        ? { ...idea, notice: `No room for everything you chose. Left out: ${left}.` }
        : idea;
    }
}

/** Runs, or their stand-in, alternating with stations in race order. */
export function* raceIdeas(making: Making): Generator<Idea> {
  const { stations = [], focus, ease, seed } = making.request;
  const isWholeRace = stations.length === 0 || STATION_IDS.every((id) => stations.includes(id));
  const simulates = isWholeRace && focus !== 'strength' && !ease && seed % SIMULATION_EVERY === 0;
  if (simulates) yield* simulations(making);
  yield* stationRepeats(making);
}
