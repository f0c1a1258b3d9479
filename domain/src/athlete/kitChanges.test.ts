import { describe, expect, it } from 'vitest';
import { ONE_BELL } from '../../test/support/fitting';
import { TRAVEL_KIT, withKitRemoved, withKitSaved, withTripAdded } from './kitChanges';
import { FULL_GYM, kitOn } from './kits';

const SATURDAY = '2027-03-06';
const HOTEL = { id: 'hotel', name: 'Hotel', equipment: ['treadmill'], weightsKg: {} };
const profile = {
  equipment: ONE_BELL.equipment,
  kits: [ONE_BELL, FULL_GYM],
  weekdayKits: [{ weekday: 6, kitId: 'gym' }],
  trips: [],
};
const names = ({ kits }) => kits.map(({ name }) => name);
const trip = (from, to, kitId) => ({ from: `2027-03-${from}`, to: `2027-03-${to}`, kitId });

describe('changing kits', () => {
  it('adds a new kit last, and edits a known one in its place', () => {
    const three = withKitSaved(profile, HOTEL);
    expect(names(withKitSaved(three, { ...FULL_GYM, name: 'Club' }))).toEqual([
      'Kit',
      'Club',
      'Hotel',
    ]);
  });

  it('keeps the profile’s equipment that of the usual kit', () => {
    const moved = withKitSaved(profile, HOTEL, true);
    expect([names(moved), moved.equipment]).toEqual([['Hotel', 'Kit', 'Gym'], ['treadmill']]);
    expect(withKitSaved(profile, { ...ONE_BELL, equipment: ['band'] }).equipment).toEqual(['band']);
  });

  it('gives a removed kit’s days back to the usual one, which stays, and keeps its trips', () => {
    const removed = withKitRemoved({ ...profile, trips: [trip('01', '03', 'gym')] }, 'gym');
    expect(removed).toMatchObject({
      kits: [ONE_BELL, TRAVEL_KIT],
      weekdayKits: [],
      trips: [trip('01', '03', TRAVEL_KIT.id)],
    });
    expect(names(withKitRemoved(profile, ONE_BELL.id))).toEqual(['Kit', 'Gym']);
  });

  it('lets a trip override the weekday’s kit on its own dates only', () => {
    const away = withTripAdded(profile, trip('05', '06', TRAVEL_KIT.id), '2027-03-01');
    const days = ['2027-03-04', '2027-03-05', SATURDAY, '2027-03-13'];
    expect(days.map((day) => kitOn(away, day).name)).toEqual(['Kit', 'Travel', 'Travel', 'Gym']);
  });

  it('lets the newest of two trips win, and forgets those that are over', () => {
    const trips = [trip('01', '02', 'gym'), trip('04', '09', 'gym')];
    const away = withTripAdded({ ...profile, trips }, trip('06', '07', 'kit'), '2027-03-03');
    expect([away.trips.length, kitOn(away, SATURDAY).name]).toEqual([2, 'Kit']);
  });
});
