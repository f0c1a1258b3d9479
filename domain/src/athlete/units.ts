import { type Units } from '../model/vocabulary';
import { clockText } from '../text/time';

export type WeightUnit = 'kg' | 'lb';
export type DistanceUnit = 'km' | 'mi';

const KG_PER_LB = 0.45359237;
const METRES_PER = { km: 1000, mi: 1609.344 } as const;

export const weightUnitOf = (units: Units): WeightUnit =>
  units === 'imperial' || units === 'km_lb' ? 'lb' : 'kg';
export const distanceUnitOf = (units: Units): DistanceUnit =>
  units === 'imperial' || units === 'mi_kg' ? 'mi' : 'km';

export function unitsOf(distance: DistanceUnit, weight: WeightUnit): Units {
  if (distance === 'km') return weight === 'kg' ? 'metric' : 'km_lb';
  return weight === 'kg' ? 'mi_kg' : 'imperial';
}

/** Unrounded, so that a load entered in pounds reads the same after any number of unit changes. */
export const toKg = (value: number, unit: WeightUnit): number =>
  unit === 'lb' ? value * KG_PER_LB : value;

/** What is left of a round trip through the other unit. */
const FLOAT_NOISE = 1e-6;

/** The figure to show: as it was typed in this unit, such as 62.75, or else to one decimal place. */
export function fromKg(kg: number, unit: WeightUnit): number {
  const exact = unit === 'lb' ? kg / KG_PER_LB : kg;
  const hundredths = Math.round(exact * 100) / 100;
  return Math.abs(exact - hundredths) < FLOAT_NOISE ? hundredths : Math.round(exact * 10) / 10;
}

export function loadText(kg: number, units: Units): string {
  const unit = weightUnitOf(units);
  return `${fromKg(kg, unit)} ${unit}`;
}

/** To two decimal places, as a watch shows them. */
export const milesOf = (metres: number): number => Math.round((metres / METRES_PER.mi) * 100) / 100;

export const metresOfMiles = (miles: number): number => Math.round(miles * METRES_PER.mi);

/** "5:00/km" or "8:03/mi". */
export function paceText(secPerKm: number, units: Units): string {
  const unit = distanceUnitOf(units);
  return `${clockText((secPerKm * METRES_PER[unit]) / 1000)}/${unit}`;
}

/** A total covered, in the athlete's unit. */
export function totalDistanceText(metres: number, units: Units): string {
  const unit = distanceUnitOf(units);
  return `${Math.round((metres / METRES_PER[unit]) * 10) / 10} ${unit}`;
}

/** A prescribed distance. It stays metric in any units, because the race is. */
export function targetDistanceText(metres: number): string {
  return metres >= 1000 && metres % 100 === 0 ? `${metres / 1000} km` : `${metres} m`;
}
