import { mondayOf, shiftDay } from '@hyrox/domain/calendar/days';
import { type RaceCategory, type Sex } from '@hyrox/domain/model/vocabulary';
import { raceSegments } from '@hyrox/domain/race/segments';
import { v5 as uuidOf } from 'uuid';
import { type RaceRows } from '../../src/repository/seedRepository';
import { FAMILY_NAMES, GIVEN_NAMES, SAMPLE_EVENTS, type SampleEvent } from './sampleNames';

const FASTEST_SEC = 62 * 60;
const FIELD_SPREAD_SEC = 55 * 60;
const WORST_DAY_SLOWDOWN = 0.08;
const SHARE_ENTERING = 0.7;
/** One in seven has never raced, so that startlists hold blank personal bests. */
const NEWCOMER_EVERY = 7;
const WAVE_SIZE = 12;
const FIRST_WAVE_HOUR = 8;
const MONDAY_TO_SATURDAY = 5;
const FIELD_SHARES: RaceCategory[] = ['open', 'open', 'pro', 'open', 'doubles', 'open', 'relay'];

interface Racer {
  id: string;
  name: string;
  country: string;
  sex: Sex;
  /** Absent for a newcomer. */
  usualSec?: number;
}

function sampleId(name: string): string {
  return uuidOf(`hyrox-training:sample:${name}`, uuidOf.URL);
}

/** From 0 to 1, and the same for the same text on every run. */
function chance(text: string): number {
  return parseInt(sampleId(text).slice(0, 8), 16) / 2 ** 32;
}

function inventRacers(): Racer[] {
  const pairs = FAMILY_NAMES.flatMap((family) => GIVEN_NAMES.map((given) => ({ given, family })));
  return pairs.map(({ given, family }, index) => {
    const name = `${given.name} ${family.name}`;
    const newcomer = (index + 1) % NEWCOMER_EVERY === 0;
    const usualSec = newcomer ? undefined : FASTEST_SEC + chance(name) * FIELD_SPREAD_SEC;
    return { id: sampleId(name), name, country: family.country, sex: given.sex, usualSec };
  });
}

function fieldOf(event: SampleEvent, racers: Racer[]): (Racer & { category: RaceCategory })[] {
  const categories = FIELD_SHARES.filter((category) => event.categories.includes(category));
  return racers
    .map((racer) => ({ ...racer, draw: chance(event.name + racer.name) }))
    .filter(({ draw }) => draw < SHARE_ENTERING)
    .sort((a, b) => a.draw - b.draw)
    .map((racer, index) => ({
      ...racer,
      category: categories[index % categories.length] ?? 'open',
    }));
}

function startlistOf(event: SampleEvent, racers: Racer[]): RaceRows['entries'] {
  return fieldOf(event, racers).map(({ id, category }, index) => ({
    eventId: sampleId(event.name),
    athleteId: id,
    category,
    wave: `${String(FIRST_WAVE_HOUR + Math.floor(index / WAVE_SIZE)).padStart(2, '0')}:00`,
  }));
}

function resultsOf(event: SampleEvent, racers: Racer[]): RaceRows['results'] {
  const finishers = fieldOf(event, racers).flatMap(({ usualSec, ...racer }) => {
    const formOnTheDay = 1 + chance(racer.name + event.name) * WORST_DAY_SLOWDOWN;
    return usualSec ? { ...racer, totalSec: Math.round(usualSec * formOnTheDay) } : [];
  });
  return finishers.map(({ id, sex, category, totalSec }) => ({
    eventId: sampleId(event.name),
    athleteId: id,
    category,
    totalSec,
    rank: 1 + finishers.filter((f) => f.category === category && f.totalSec < totalSec).length,
    // As in published results, the splits leave out the roxzone.
    splits: raceSegments(category, sex, totalSec).map((s) => s.targetSec - s.transitionSec),
  }));
}

/** Invented events on the Saturdays around `today`, with their startlists and results. */
export function sampleRaces(today: string): RaceRows {
  const racers = inventRacers();
  const past = SAMPLE_EVENTS.filter(({ weeksAhead }) => weeksAhead < 0);
  const results = past.flatMap((event) => resultsOf(event, racers));
  return {
    events: SAMPLE_EVENTS.map(({ weeksAhead, ...event }) => ({
      ...event,
      id: sampleId(event.name),
      date: shiftDay(mondayOf(today), weeksAhead * 7 + MONDAY_TO_SATURDAY),
      sample: true,
    })),
    athletes: racers.map(({ id, name, country }) => {
      const times = results.filter(({ athleteId }) => athleteId === id).map((r) => r.totalSec);
      return { id, name, country, pbSec: times.length ? Math.min(...times) : null, sample: true };
    }),
    entries: SAMPLE_EVENTS.flatMap((event) => startlistOf(event, racers)),
    results,
  };
}
