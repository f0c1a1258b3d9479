import { type DayState } from '@hyrox/domain/plan/weekDays';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { type ColorName } from '@/constants/theme';

const LOOKS: Record<DayState, { box: string; icon?: IconName; color?: ColorName }> = {
  done: { box: 'h-7 w-7 bg-accent', icon: 'checkmark', color: 'page' },
  missed: { box: 'h-7 w-7 bg-warning-dim', icon: 'alert', color: 'warning' },
  skipped: { box: 'h-7 w-7 bg-line', icon: 'remove', color: 'muted' },
  upcoming: { box: 'h-7 w-7 border-2 border-outline' },
  race: { box: 'h-7 w-7 bg-ink', icon: 'flag', color: 'page' },
  time_off: { box: 'h-7 w-7', icon: 'pause', color: 'data' },
  rest: { box: 'h-1 w-1 bg-line' },
};

export const DAY_STATE_LABELS: Record<DayState, string> = {
  done: 'Done',
  upcoming: 'Upcoming',
  missed: 'Missed',
  skipped: 'Skipped',
  time_off: 'Time off',
  race: 'Race',
  rest: 'Rest',
};

/** Each state has its own shape, so that none is told by colour alone. */
export function DayMark({ state, today }: { state: DayState; today?: boolean }): ReactElement {
  const { box, icon, color } = LOOKS[state];
  const shown = today && state === 'upcoming' ? 'h-7 w-7 border-2 border-accent' : box;
  const todaysRest = today && state === 'rest';
  return (
    <View
      className={`items-center justify-center rounded-full ${todaysRest ? 'h-2 w-2 bg-accent' : shown}`}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
    </View>
  );
}
