import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

const MINUTES_A_DAY = millisecondsInDay / millisecondsInMinute;

export const FOOD_CREDIT =
  'Food and drink follow summaries of the joint position statement on nutrition and athletic performance by the American College of Sports Medicine and the American and Canadian dietitians’ associations. It is general guidance, not medical advice.';

export interface MorningStep {
  minutesBefore: number;
  title: string;
  detail: string;
}

// prettier-ignore
export const RACE_MORNING: readonly MorningStep[] = [
  { minutesBefore: 180, title: 'Eat',          detail: 'A meal you know, mostly carbohydrate: 1 to 3 g for each kg you weigh, such as porridge, toast and a banana. Go light on fat and fibre, and drink about half a litre.' },
  { minutesBefore: 90,  title: 'Arrive',       detail: 'Check in and drop your bag. Walk the course: learn the laps in a kilometre, and the ways in and out.' },
  { minutesBefore: 35,  title: 'Warm up',      detail: 'Take a few sips. Finish warm, not tired.' },
  { minutesBefore: 10,  title: 'Start pen',    detail: 'Read your first two targets once more.' },
  { minutesBefore: 0,   title: 'Your wave',    detail: 'The first run should feel too easy. Drink to thirst, and take about 30 g of carbohydrate an hour, such as one gel, if you have tried it in training.' },
];

/** "07:30" for minutes after midnight, also when counting back passes midnight. */
export function timeOfDayText(minute: number): string {
  const inDay = (minute + MINUTES_A_DAY) % MINUTES_A_DAY;
  return [Math.floor(inDay / 60), inDay % 60].map((part) => `${part}`.padStart(2, '0')).join(':');
}

export const RACE_CHECKLIST: readonly { id: string; label: string }[] = [
  { id: 'wave', label: 'Look up your wave time' },
  { id: 'travel', label: 'Plan the journey' },
  { id: 'rules', label: 'Read the organiser’s briefing and each station’s standard' },
  { id: 'ticket', label: 'Pack your ticket and photo ID' },
  { id: 'kit', label: 'Pack shoes and clothes that you have trained in' },
  { id: 'food', label: 'Buy breakfast, a drink and a gel that you have tried' },
];
