import { shiftDay } from '@hyrox/domain/calendar/days';
import type { StartlistSort } from '@hyrox/domain/model/api';
import type { Athlete, RaceEvent, RaceResult } from '@hyrox/domain/model/race';
import { sortedStartlist } from '@hyrox/domain/race/startlistOrder';
import { searchForm } from '@hyrox/domain/text/words';

/** A few invented races, dated from `today`: two to come, and one run with results. */
export function sampleRaces(today: string) {
  const categories = ['open', 'pro', 'doubles', 'relay'];
  const event = (id, name, city, days): RaceEvent => ({
    id,
    name,
    city,
    date: shiftDay(today, days),
    categories,
    sample: true,
  });
  const athlete = (id, name, country, pbSec): Athlete => ({
    id,
    name,
    country,
    pbSec,
    sample: true,
  });
  const events = [
    event('berlin', 'Berlin Indoor Race', 'Berlin', 84),
    event('malaga', 'Málaga Race Weekend', 'Málaga', 140),
    event('hamburg', 'Hamburg Harbour Race', 'Hamburg', -60),
  ];
  const athletes = [
    athlete('zoe', 'Zoë Berling', 'DE', 4980),
    athlete('ben', 'Ben Novak', 'CZ', null),
    athlete('ana', 'Ana Martín', 'ES', 5400),
    athlete('liam', "Liam O'Neill", 'IE', 4260),
  ];
  const entries = athletes.map(({ id }, index) => ({
    eventId: 'berlin',
    athleteId: id,
    category: 'open',
    wave: ['09:00', '08:00', '10:00', '09:30'][index],
  }));
  const results = athletes
    .filter(({ pbSec }) => pbSec !== null)
    .sort((a, b) => a.pbSec - b.pbSec)
    .map(({ id, name, pbSec }, index): RaceResult => ({
      eventId: 'hamburg',
      eventName: events[2].name,
      eventDate: events[2].date,
      athleteId: id,
      athleteName: name,
      category: 'open',
      totalSec: pbSec,
      rank: index + 1,
      splits: Array(16).fill(Math.floor((pbSec - 400) / 16)),
      sample: true,
    }));
  return { events, athletes, entries, results };
}

export type Races = ReturnType<typeof sampleRaces>;

const PAGE_SIZE = 200;

function pageOf(all: unknown[], offset: number) {
  const end = offset + PAGE_SIZE;
  return {
    entries: all.slice(offset, end),
    total: all.length,
    nextOffset: end < all.length ? end : null,
  };
}

export function startlistPage(races: Races, eventId: string, sort: StartlistSort, offset: number) {
  const all = races.entries
    .filter((entry) => entry.eventId === eventId)
    .map((entry) => {
      const { name, country, pbSec } = races.athletes.find(({ id }) => id === entry.athleteId);
      return { ...entry, name, country, pbSec };
    });
  return pageOf(sortedStartlist(all, sort), offset);
}

export function resultsPage(races: Races, eventId: string, { category = 'open', offset = 0 }) {
  const all = races.results.filter(
    (each) => each.eventId === eventId && each.category === category,
  );
  return pageOf(all, Number(offset));
}

export function search(races: Races, text: string) {
  const words = searchForm(text).split(/\s+/).filter(Boolean);
  const matches = (name: string) =>
    words.length > 0 && words.every((word) => searchForm(name).includes(word));
  const named = races.events.filter(({ name, city }) => matches(`${name} ${city}`));
  const athletes = races.athletes.filter(({ name }) => matches(name));
  const among = (rows, id: string) => rows.some((row) => row.id === id);
  if (athletes.length === 0) {
    const podiums = races.results.filter(({ eventId, rank }) => among(named, eventId) && rank <= 3);
    return { events: named, athletes, results: podiums };
  }
  const theirs = [...races.entries, ...races.results].filter((row) =>
    among(athletes, row.athleteId),
  );
  const entered = races.events.filter(({ id }) => theirs.some(({ eventId }) => eventId === id));
  return {
    events: named.length > 0 ? named : entered,
    athletes: athletes.slice(0, 20),
    ...(athletes.length > 20 && { cutShort: ['athletes'] }),
    results: races.results.filter(({ athleteId }) => among(athletes, athleteId)),
  };
}
