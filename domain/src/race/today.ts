import { carriedOver } from '../athlete/learning/raceForm';
import { zonesOf } from '../athlete/paces';
import { secPerUnit, stationSecPerUnit } from '../athlete/speeds';
import { type Trainee, traineeOf } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import {
  fieldParts,
  fieldPartsLike,
  finishOf,
  partsOf,
  RACE_RUNS,
  type RaceField,
  type RaceParts,
  scaledTo,
} from '../catalog/fieldSplits';
import { openDivision, raceLoadKg, STATION_STANDARDS } from '../catalog/raceStandards';
import { clamp } from '../model/arithmetic';
import { type Division } from '../model/plan';
import { type Partner } from '../model/profile';
import { STATION_IDS, type StationId } from '../model/vocabulary';

/** Relay athletes come to each leg fresh. */
const RELAY_OVER_SOLO = 0.88;

/** The stronger partner takes at most this much of a station, or they pay for it on the run. */
const MOST_SHARE = 0.7;

function openParts(trainee: Trainee): RaceParts {
  const { parts } = trainee.ability.form;
  const work: Partial<RaceParts> = { run: parts.run ?? RACE_RUNS * zonesOf(trainee).race };
  for (const station of STATION_IDS)
    work[station] = stationSecPerUnit(station, trainee) * STATION_STANDARDS[station].amount;
  const roxzone = parts.roxzone ?? fieldPartsLike(openDivision(trainee.sex), work).roxzone;
  return partsOf((part) => work[part] ?? roxzone);
}

const partners = new WeakMap<Partner, Trainee>();

/** The doubles partner, as far as they are known. */
export function partnerOf({ partner, units }: Trainee, division: Division): Trainee | undefined {
  if (division.raceCategory !== 'doubles' || !partner) return undefined;
  // With no logs, the day changes nothing.
  const known = partners.get(partner) ?? traineeOf({ ...partner, units }, [], '2000-01-01');
  partners.set(partner, known);
  return known;
}

/** This athlete's share of a station: in doubles their own choice, or else by who is better at it. */
export function ownShareOf(station: StationId, trainee: Trainee, division: Division): number {
  if (division.raceCategory !== 'doubles') return 1;
  const chosen = trainee.stationChoices?.find(({ id }) => id === station)?.ownShare;
  const partner = partnerOf(trainee, division);
  if (chosen !== undefined || !partner) return chosen ?? 0.5;
  const [ownSec = 1, partnerSec = 1] = [trainee, partner].map((person) =>
    secPerUnit(exerciseOf(station), person, { loadKg: raceLoadKg(station, division) }),
  );
  return clamp(partnerSec / (ownSec + partnerSec), 1 - MOST_SHARE, MOST_SHARE);
}

function partsIn(field: RaceField, trainee: Trainee): RaceParts {
  const { lastRace } = trainee.ability.form;
  const parts = openParts(trainee);
  if (!lastRace || lastRace.field) return carriedOver(parts, openDivision(trainee.sex), field);
  // A result with no division named was run in this one. A bare finish time has this field's shares.
  const { hasSplits, finishSec, parts: raced } = lastRace;
  const shaped = hasSplits ? raced : fieldParts(field, finishSec);
  return partsOf((part) => (parts[part] * shaped[part]) / raced[part]);
}

function teamParts(trainee: Trainee, division: Division): RaceParts {
  if (division.raceCategory === 'relay') {
    const solo = partsIn(openDivision(trainee.sex), trainee);
    return scaledTo(solo, finishOf(solo) * RELAY_OVER_SOLO);
  }
  const own = partsIn(division, trainee);
  const partner = partnerOf(trainee, division);
  const { lastRace } = trainee.ability.form;
  const racedAsPair = lastRace && (lastRace.field ?? division).raceCategory === 'doubles';
  if (!partner) return own;
  const other = partsIn(division, partner);
  return partsOf((part) => {
    if (part === 'run') return Math.max(own.run, other.run);
    if (racedAsPair) return own[part];
    if (part === 'roxzone') return Math.max(own.roxzone, other.roxzone);
    const share = ownShareOf(part, trainee, division);
    return share * own[part] + (1 - share) * other[part];
  });
}

// A plan asks for it at every station of every session.
let latest: { trainee: Trainee; division: Division; parts: RaceParts } | undefined;

/** The race that this athlete, or their team, would run today. */
export function partsToday(trainee: Trainee, division: Division): RaceParts {
  if (latest?.trainee !== trainee || latest.division !== division)
    latest = { trainee, division, parts: teamParts(trainee, division) };
  return latest.parts;
}
