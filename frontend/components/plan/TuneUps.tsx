import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { capitalised } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { dropTuneUp } from '@/hooks/plan/planActions';

export function TuneUps({ plan }: { plan: DerivedPlan }): ReactElement {
  return (
    <Section
      title="Tune-up races"
      hint="A race on the way gets easy days around it, and its result feeds your forecast."
    >
      {plan.enrollment.tuneUps?.map(({ id, date, name = 'Tune-up race', raceCategory }) => (
        <Card key={id} dense className="flex-row items-center">
          <View className="flex-1">
            <Text variant="strong">{name}</Text>
            <Text variant="small">{`${fullDay(date)} · ${capitalised(raceCategory)}`}</Text>
          </View>
          {date >= plan.inputs.today && (
            <IconButton
              label={`Remove ${name}, ${fullDay(date)}`}
              icon="trash-outline"
              onPress={() => dropTuneUp(id)}
            />
          )}
        </Card>
      ))}
      <Button
        label="Add a tune-up race"
        icon="add"
        variant="secondary"
        size="small"
        onPress={() => router.push('/plan-tune-up')}
      />
    </Section>
  );
}
