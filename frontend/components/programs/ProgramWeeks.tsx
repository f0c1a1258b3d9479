import { type Trainee } from '@hyrox/domain/athlete/trainee';
import { type Workout } from '@hyrox/domain/model/workout';
import { type ProgramOutline } from '@hyrox/domain/plan/programOutline';
import { titleOf } from '@hyrox/domain/plan/sessionStatus';
import { byPhase } from '@hyrox/domain/plan/weekSummary';
import { KIND_LABELS } from '@hyrox/domain/text/labels';
import { minutesText } from '@hyrox/domain/text/time';
import { countOf } from '@hyrox/domain/text/words';
import { type ReactElement, useState } from 'react';
import { PhaseMark } from '@/components/plan/PhaseMark';
import { PHASE_LOOKS, weekKind, workText } from '@/components/plan/planText';
import { BelowFold } from '@/components/ui/BelowFold';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { BlockList } from '@/components/workout/BlockList';

export function ProgramWeeks({
  outline: { plan, weeks },
  trainee,
}: {
  outline: ProgramOutline;
  trainee: Trainee;
}): ReactElement {
  const [shown, show] = useState<Workout>();
  return (
    <>
      {byPhase(weeks).map(({ phase, from, weeks: own }) => (
        <View key={from} className="gap-2 pt-3">
          <View className="flex-row flex-wrap items-center justify-between">
            <PhaseMark phase={phase} />
            <Text variant="small">{countOf(own.length, 'week')}</Text>
          </View>
          <Text variant="small">{PHASE_LOOKS[phase].purpose}</Text>
          <BelowFold>
            {own.map((week) => (
              <Disclosure
                key={week.week}
                title={`Week ${week.week}`}
                summary={`${weekKind(week)} · ${minutesText(week.plannedMin)}`}
                initiallyOpen={week.week === 1}
              >
                {week.aim ? <Text>{week.aim}</Text> : null}
                <View className="gap-1.5">
                  {week.sessions.map((session) => {
                    const title = titleOf(plan, session);
                    const detail = [KIND_LABELS[session.kind], ...workText(plan, session)].join(
                      ' · ',
                    );
                    return (
                      <Card
                        key={session.id}
                        dense
                        surface="inset"
                        label={`${title}, ${detail}`}
                        onPress={() => show(plan.workouts[session.workoutId])}
                        className="flex-row items-center"
                      >
                        <View className="flex-1">
                          <Text variant="strong">{title}</Text>
                          <Text variant="small">{detail}</Text>
                        </View>
                        <Icon name="chevron-forward" size={18} color="outline" />
                      </Card>
                    );
                  })}
                </View>
              </Disclosure>
            ))}
          </BelowFold>
        </View>
      ))}
      {shown && (
        <Sheet title={shown.title} onClose={() => show(undefined)}>
          {shown.purpose ? <Text tone="muted">{shown.purpose}</Text> : null}
          <BlockList blocks={shown.blocks} trainee={trainee} division={plan.enrollment.division} />
        </Sheet>
      )}
    </>
  );
}
