import { type Trainee } from '../athlete/trainee';
import { type Division } from '../model/plan';
import { STATION_IDS, type StationId } from '../model/vocabulary';
import { fieldSplits } from '../pacing/fieldSplits';
import { RACE_ORDER } from '../pacing/segments';
import { lastRaceRatios, referenceFinishSec } from './raceTargets';

/**
 * The athlete is set against finishers this much faster. With nothing known of them but a goal, that
 * picks the stations where the field gains most.
 */
const NEXT_STEP = 0.95;

/**
 * The two stations with the most time to gain, the larger first; none without a goal or a last race.
 * A last race's splits decide; without them, the speeds learned in training do.
 */
export function weakestStations(trainee: Trainee, division: Division): StationId[] {
  const finishSec = referenceFinishSec(trainee, division);
  if (finishSec === undefined) return [];
  const { raceCategory, sex, relayLegs } = division;
  const ratios = lastRaceRatios(trainee, division);
  const peers = fieldSplits(raceCategory, sex, finishSec).splitsSec;
  const faster = fieldSplits(raceCategory, sex, finishSec * NEXT_STEP).splitsSec;
  const secToGain = (station: StationId): number => {
    const index = RACE_ORDER.indexOf(station);
    const ratio = ratios?.[index] ?? trainee.timeFactors?.[station] ?? 1;
    return (peers[index] ?? 0) * ratio - (faster[index] ?? 0);
  };
  const raced = raceCategory === 'relay' && relayLegs ? relayLegs : STATION_IDS;
  return [...raced].sort((a, b) => secToGain(b) - secToGain(a)).slice(0, 2);
}
