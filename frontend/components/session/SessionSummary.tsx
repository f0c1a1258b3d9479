import { totalDistanceText } from '@hyrox/domain/athlete/units';
import { sessionKit } from '@hyrox/domain/program/fitSession';
import { KIND_LABELS } from '@hyrox/domain/text/labels';
import { runMetres } from '@hyrox/domain/workout/estimate';
import { kitLine, kitToGather } from '@hyrox/domain/workout/kitList';
import { type ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { TimelineBar } from '@/components/workout/TimelineBar';
import { type SessionView } from '@/hooks/session/useSession';

export function SessionBadges({ session, restorePlanned }: SessionView): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Badge label={KIND_LABELS[session.kind]} />
      {session.hard && !session.tweaks?.easier && <Badge label="Hard" variant="warning" />}
      {session.tweaks?.easier && !restorePlanned && <Badge label="Made easier" variant="muted" />}
      {session.tweaks?.maxMin && !restorePlanned ? (
        <Badge label={`Cut to ${session.tweaks.maxMin} min`} variant="muted" />
      ) : null}
      {restorePlanned && <Badge label="Your version" variant="muted" />}
    </View>
  );
}

/** How long a session takes, its shape, and the kit to gather. */
export function SessionSummary({
  session,
  workout,
  trainee,
  restorePlanned,
}: SessionView): ReactElement {
  const { blocks, estDurationMin } = workout;
  const metres = runMetres(blocks, trainee);
  const kit = kitToGather(blocks, trainee.units);
  const place = kit.length > 0 && !restorePlanned && sessionKit(session, trainee).name;
  return (
    <>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-4">
        <Text variant="figure">{`${estDurationMin} min`}</Text>
        {metres > 0 && (
          <Text variant="small">{`${totalDistanceText(metres, trainee.units)} of running`}</Text>
        )}
      </View>
      <TimelineBar blocks={blocks} trainee={trainee} />
      <View className="flex-row gap-2">
        <Icon name="barbell-outline" />
        <Text variant="small" className="flex-1">
          {place ? <Text variant="smallStrong">{`${place}: `}</Text> : null}
          {kitLine(kit) || 'No kit needed'}
        </Text>
      </View>
    </>
  );
}
