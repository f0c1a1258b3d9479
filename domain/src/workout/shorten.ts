import { type Trainee } from '../athlete/trainee';
import { type Block, type Item } from '../model/workout';
import { roundSec, scaleDose } from './doses';
import { blockSec, changeoverSecAfter } from './estimate';

export interface Trimmable {
  block: Block;
  minRounds?: number;
  optional?: boolean;
}

/** A block on its way down. Doses are scaled from the planned ones, so that roundings do not add up. */
interface Part extends Trimmable {
  /** Rounds, or an AMRAP's minutes. */
  count: number;
  doseShare: number;
  trimmed: Block;
  sec: number;
}

/** How far a stage may cut a part: to this count and this share of its doses. */
type Floor = (part: Part) => { count?: number; doseShare?: number };

/** Without a `minRounds`, this share of a block still does its job. */
const KEPT_SHARE = 0.6;
const SHORT_AMRAP_MIN = 5;
const LEAST_AMRAP_MIN = 3;
/** Cutting a little at a time spreads the loss over the blocks. */
const MAX_DOSE_STEP = 0.1;
const MIN_DOSE_STEP = 0.01;

/** With this share of the time unused, smaller rounds beat one round fewer. */
const REFILL_FROM_SPARE = 0.2;
const REFILL_DOSE_SHARES = [0.9, 0.8, 0.7];

const plannedCount = ({ format, timeCapSec = 0, rounds = 1 }: Block): number =>
  format === 'amrap' ? Math.ceil(timeCapSec / 60) : rounds;

/** An AMRAP or EMOM takes as long whatever its doses. */
const takesItsDoses = ({ format }: Block): boolean => format !== 'amrap' && format !== 'emom';

const isOnePiece = (block: Block): boolean => takesItsDoses(block) && plannedCount(block) === 1;

const keepingPurpose: Floor = ({ block, minRounds }) => ({
  count: (block.format !== 'amrap' && minRounds) || Math.ceil(plannedCount(block) * KEPT_SHARE),
  doseShare: isOnePiece(block) ? KEPT_SHARE : 1,
});
const optionalOnly: Floor = (part) => (part.optional ? keepingPurpose(part) : {});
const twoRounds: Floor = ({ block }) => ({
  count: block.format === 'amrap' ? SHORT_AMRAP_MIN : block.items.length === 1 ? 3 : 2,
  doseShare: isOnePiece(block) ? 0.3 : 1,
});
// A lift's time is mostly its rest, so fewer reps would lose the work and save little.
const halfDoses: Floor = ({ block }) => (block.format === 'straight' ? {} : { doseShare: 0.5 });
const oneRound: Floor = ({ block }) => ({ count: block.format === 'amrap' ? LEAST_AMRAP_MIN : 1 });
const tokenDoses: Floor = () => ({ doseShare: 0.2 });
const anything: Floor = () => ({ count: 1, doseShare: 0.02 });

/** A long rest shrinks with the effort that it follows, down to this. */
const AMPLE_REST_SEC = 180;

function restFor(restSec: number, doseShare: number): number {
  const shrunkSec = Math.ceil((restSec * doseShare) / 30) * 30;
  return Math.min(restSec, Math.max(AMPLE_REST_SEC, shrunkSec));
}

/** A shorter run at race pace no longer feels like the race, so the stations give way first. */
const LEAST_RACE_RUN_M = 400;
const RUNS_GIVE_WAY_BELOW = 0.3;

function leastShareOf({ paceZone, paceSecPerKm, distanceM = 0 }: Item, doseShare: number): number {
  const isRaceRun = paceZone === 'race' && !!paceSecPerKm && distanceM >= LEAST_RACE_RUN_M;
  return isRaceRun && doseShare >= RUNS_GIVE_WAY_BELOW ? LEAST_RACE_RUN_M / distanceM + 1e-9 : 0;
}

function resized(part: Trimmable, count: number, doseShare: number, trainee: Trainee): Part {
  const trimmed = { ...part.block };
  if (count !== plannedCount(part.block)) {
    if (trimmed.format === 'amrap') trimmed.timeCapSec = count * 60;
    else trimmed.rounds = count;
  }
  if (doseShare < 1) {
    trimmed.items = trimmed.items.map(({ rampSets: _rampSets, ...item }) =>
      scaleDose(item, Math.max(doseShare, leastShareOf(item, doseShare)), trainee, Math.floor),
    );
    if (trimmed.restSec) trimmed.restSec = restFor(trimmed.restSec, doseShare);
    if (trimmed.workSec) trimmed.workSec = roundSec(trimmed.workSec * doseShare, Math.floor);
  }
  const { block, minRounds, optional } = part;
  return { block, minRounds, optional, count, doseShare, trimmed, sec: blockSec(trimmed, trainee) };
}

function cutOnce(part: Part, floor: Floor, overSec: number, trainee: Trainee): Part | undefined {
  const { count = part.count, doseShare = part.doseShare } = floor(part);
  if (part.count > count) return resized(part, part.count - 1, part.doseShare, trainee);
  if (part.doseShare <= doseShare || !takesItsDoses(part.block)) return undefined;
  const step = Math.min(
    MAX_DOSE_STEP,
    Math.max(MIN_DOSE_STEP, (part.doseShare * overSec) / part.sec),
  );
  return resized(part, part.count, Math.max(doseShare, part.doseShare - step), trainee);
}

/** Takes time out of a session's main blocks, in the order that best keeps its purpose. */
class Trimmer {
  parts: Part[];

  constructor(
    blocks: readonly Trimmable[],
    private readonly maxSec: number,
    private readonly trainee: Trainee,
  ) {
    this.parts = blocks.map((part) => resized(part, plannedCount(part.block), 1, trainee));
  }

  get overSec(): number {
    const last = this.parts.at(-1);
    return this.parts.reduce(
      (sum, part) => sum + part.sec + (part === last ? 0 : changeoverSecAfter(part.block)),
      -this.maxSec,
    );
  }

  /** Cuts the longest part that can still give, until the session fits or none can. */
  cutTo(floor: Floor): void {
    if (this.overSec <= 0) return;
    const giving = [...this.parts.keys()];
    while (giving.length > 0 && this.overSec > 0) {
      giving.sort((a, b) => (this.parts[b]?.sec ?? 0) - (this.parts[a]?.sec ?? 0));
      const index = giving[0] ?? 0;
      const part = this.parts[index];
      const cut = part && cutOnce(part, floor, this.overSec, this.trainee);
      if (cut) this.parts[index] = cut;
      else giving.shift();
    }
  }

  /** Drops such parts from the last backwards, but never the only one. */
  drop(canGo: (part: Part) => boolean): void {
    if (this.overSec <= 0) return;
    for (const part of [...this.parts].reverse())
      if (this.overSec > 0 && this.parts.length > 1 && canGo(part))
        this.parts = this.parts.filter((other) => other !== part);
  }

  dropLastItems(): void {
    let [part] = this.parts;
    while (part && this.overSec > 0 && part.block.items.length > 1) {
      const block = { ...part.block, items: part.block.items.slice(0, -1) };
      part = resized({ ...part, block }, part.count, part.doseShare, this.trainee);
      this.parts = [part];
    }
  }

  /** Where one long round is all that stood between too much and far too little, keeps it with smaller doses. */
  refill(): void {
    for (const [index, part] of this.parts.entries()) {
      const spareSec = -this.overSec;
      if (spareSec < this.maxSec * REFILL_FROM_SPARE) return;
      if (part.count === plannedCount(part.block) || !takesItsDoses(part.block)) continue;
      const grown = REFILL_DOSE_SHARES.map((share) =>
        resized(part, part.count + 1, share, this.trainee),
      );
      this.parts[index] = grown.find(({ sec }) => sec - part.sec <= spareSec) ?? part;
    }
  }

  /** A dropped block or a long round can free more time than was needed. Gives it back. */
  regrow(): void {
    for (let grew = true; grew;) {
      grew = false;
      for (const [index, part] of this.parts.entries()) {
        const whole = part.doseShare === 1;
        if (whole && part.count === plannedCount(part.block)) continue;
        const doseShare = Math.min(1, part.doseShare + MAX_DOSE_STEP);
        const grown = resized(part, part.count + Number(whole), doseShare, this.trainee);
        if (this.overSec + grown.sec - part.sec > 0) continue;
        this.parts[index] = grown;
        grew = true;
      }
    }
  }
}

/** The blocks cut to take at most `maxSec`, and as near to it as their structure allows. */
export function shorten(blocks: readonly Trimmable[], maxSec: number, trainee: Trainee): Block[] {
  const trimmer = new Trimmer(blocks, maxSec, trainee);
  trimmer.cutTo(optionalOnly);
  trimmer.drop((part) => part.optional === true);
  trimmer.cutTo(keepingPurpose);
  trimmer.cutTo(twoRounds);
  trimmer.cutTo(halfDoses);
  trimmer.cutTo(oneRound);
  trimmer.cutTo(tokenDoses);
  trimmer.drop(() => true);
  trimmer.cutTo(anything);
  trimmer.dropLastItems();
  trimmer.regrow();
  trimmer.refill();
  return trimmer.parts.map((part) => part.trimmed);
}
