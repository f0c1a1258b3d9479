import { type SessionKind } from '@hyrox/domain/model/vocabulary';
import { type DayStatus, type WeekDay } from '@hyrox/domain/plan/weekSummary';
import { KIND_LABELS } from '@hyrox/domain/text/labels';
import { type ReactElement } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import { View } from '@/components/ui/View';
import { type ColorName } from '@/constants/theme';

export const KIND_ICONS: Record<SessionKind, IconName> = {
  endurance: 'walk',
  functional: 'body',
  run_intervals: 'flash',
  strength: 'barbell',
  sled: 'play-forward',
  station_run: 'repeat',
  simulation: 'stopwatch',
  benchmark: 'analytics',
  recovery: 'leaf',
  commitment: 'people',
  race: 'flag',
};

export const STATUS_LABELS: Record<DayStatus, string> = {
  done: 'Done',
  upcoming: 'Upcoming',
  missed: 'Missed',
  unlogged: 'Not logged',
  skipped: 'Skipped',
  time_off: 'Time off',
  rest: 'Rest',
};

const LOOKS: Record<DayStatus, { face: string; color: ColorName; sign?: IconName }> = {
  done: { face: 'border-2 border-lime-rim bg-lime', color: 'on-lime', sign: 'checkmark-circle' },
  upcoming: { face: 'border-2 border-outline', color: 'ink' },
  missed: {
    face: 'border-2 border-warning-rim bg-warning-dim',
    color: 'warning',
    sign: 'alert-circle',
  },
  unlogged: { face: 'bg-raised', color: 'outline' },
  skipped: { face: 'bg-raised', color: 'outline', sign: 'remove-circle' },
  time_off: { face: 'bg-raised', color: 'data' },
  rest: { face: 'bg-raised', color: 'outline' },
};

export interface Mark {
  status: DayStatus;
  kind?: SessionKind;
  hard?: boolean;
}

export const markOf = ({ status, session }: Omit<WeekDay, 'day'>): Mark =>
  status === 'time_off' ? { status } : { status, kind: session?.kind, hard: session?.hard };

/** "Strength, hard, done". */
export function markText({ status, kind, hard }: Mark): string {
  const what = kind ? [KIND_LABELS[kind], ...(hard ? ['hard'] : [])] : [];
  return [...what, STATUS_LABELS[status]].join(', ');
}

/** The icon is the kind, a square is hard, and the corner sign is the status: nothing is told by colour alone. */
export function DayMark({ status, kind, hard, today }: Mark & { today?: boolean }): ReactElement {
  if (status === 'rest')
    return (
      <View className={`rounded-full ${today ? 'h-2 w-2 bg-accent' : 'h-1 w-1 bg-outline'}`} />
    );
  const { face, color, sign } = LOOKS[status];
  const isNow = today && status === 'upcoming';
  const icon = status === 'time_off' ? 'pause' : kind && KIND_ICONS[kind];
  return (
    <View
      className={`h-7 w-7 items-center justify-center ${hard ? 'rounded-sm' : 'rounded-full'} ${isNow ? 'border-2 border-accent' : face}`}
    >
      {icon && <Icon name={icon} size={15} color={isNow ? 'accent' : color} />}
      {sign && (
        <View className="absolute -bottom-1.5 -right-1.5 rounded-full bg-card">
          <Icon name={sign} size={13} color="ink" />
        </View>
      )}
    </View>
  );
}
