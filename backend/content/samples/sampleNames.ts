import { type RaceCategory, type Sex } from '@hyrox/domain/model/vocabulary';

// Every athlete and event here is invented. A few names carry accents and apostrophes, as real ones do.

export const GIVEN_NAMES: { name: string; sex: Sex }[] = [
  { name: 'Anna', sex: 'women' },
  { name: 'Björn', sex: 'men' },
  { name: 'Chloé', sex: 'women' },
  { name: 'Daniel', sex: 'men' },
  { name: 'Emma', sex: 'women' },
  { name: 'José', sex: 'men' },
  { name: 'Keiko', sex: 'women' },
  { name: 'Liam', sex: 'men' },
  { name: 'Maya', sex: 'women' },
  { name: 'Omar', sex: 'men' },
  { name: 'Zoë', sex: 'women' },
  { name: 'Tomás', sex: 'men' },
];

export const FAMILY_NAMES: { name: string; country: string }[] = [
  { name: 'Sledwick', country: 'GBR' },
  { name: 'Ruderström', country: 'SWE' },
  { name: "O'Burpee", country: 'IRL' },
  { name: 'Wallballer', country: 'USA' },
  { name: 'Zancadéz', country: 'ESP' },
  { name: 'Schlittmüller', country: 'GER' },
  { name: 'van Roxzone', country: 'NED' },
  { name: 'Foulée-Longue', country: 'FRA' },
  { name: 'Affondelli', country: 'ITA' },
  { name: 'Kettleswing', country: 'AUS' },
];

export interface SampleEvent {
  name: string;
  city: string;
  /** Negative for a past event, which has results. */
  weeksAhead: number;
  categories: RaceCategory[];
}

const EVERY_CATEGORY: RaceCategory[] = ['open', 'pro', 'doubles', 'relay'];

export const SAMPLE_EVENTS: SampleEvent[] = [
  { name: 'Foundry Classic', city: 'Birmingham', weeksAhead: -30, categories: EVERY_CATEGORY },
  { name: 'Riverside Trial', city: 'Köln', weeksAhead: -17, categories: EVERY_CATEGORY },
  { name: 'Dockyard Open', city: 'Rotterdam', weeksAhead: -5, categories: EVERY_CATEGORY },
  { name: 'Harbour Games', city: 'Hamburg', weeksAhead: 5, categories: EVERY_CATEGORY },
  { name: 'Northern Grit', city: 'Manchester', weeksAhead: 8, categories: EVERY_CATEGORY },
  { name: 'Costa Challenge', city: 'Málaga', weeksAhead: 12, categories: EVERY_CATEGORY },
  { name: 'Lakeshore Showdown', city: 'Chicago', weeksAhead: 16, categories: EVERY_CATEGORY },
  { name: 'Alpine Singles', city: 'Zürich', weeksAhead: 22, categories: ['open', 'pro'] },
  {
    name: 'Southern Teams Cup',
    city: 'Melbourne',
    weeksAhead: 32,
    categories: ['doubles', 'relay'],
  },
  { name: 'Season Finale', city: 'London', weeksAhead: 44, categories: EVERY_CATEGORY },
];
