import { LEVELS } from '@hyrox/domain/model/vocabulary';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ActivePlanCard } from '@/components/plan/ActivePlanCard';
import { raceText } from '@/components/plan/planText';
import { CatalogueState } from '@/components/programs/CatalogueState';
import { programShape } from '@/components/programs/programText';
import { RaceGuide } from '@/components/programs/RaceGuide';
import { RacePicker } from '@/components/programs/RacePicker';
import { RecommendationCard } from '@/components/programs/RecommendationCard';
import { TooCloseNotice } from '@/components/programs/TooCloseNotice';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { optionsOf } from '@/components/ui/options';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { View } from '@/components/ui/View';
import { type PlansTab, usePlansTab } from '@/hooks/programs/usePlansTab';

function Programs({ catalogue, recommendation, others, openProgram }: PlansTab): ReactElement {
  if (!catalogue.data) return <CatalogueState {...catalogue} />;
  return (
    <>
      {recommendation && (
        <RecommendationCard
          {...recommendation}
          onPress={() => openProgram(recommendation.template.id)}
        />
      )}
      {others.map((template) => (
        <ListCard
          key={template.id}
          number={template.weeks}
          title={template.title}
          detail={programShape(template)}
          onPress={() => openProgram(template.id)}
        />
      ))}
      {!recommendation && others.length === 0 && (
        <Notice message="No program is published for this category and level. Try another." />
      )}
    </>
  );
}

function RaceLinks({ hasTarget }: PlansTab): ReactElement {
  const [explaining, setExplaining] = useState(false);
  return (
    <View className="flex-row flex-wrap justify-between">
      <Button
        label="Which division?"
        icon="help-circle-outline"
        variant="quiet"
        size="small"
        onPress={() => setExplaining(true)}
      />
      {hasTarget && (
        <Button
          label="Edit target"
          spokenLabel="Edit target race"
          icon="pencil"
          variant="quiet"
          size="small"
          onPress={() => router.push('/plan-change')}
        />
      )}
      {explaining && (
        <Sheet title="What the race is" onClose={() => setExplaining(false)}>
          <RaceGuide />
        </Sheet>
      )}
    </View>
  );
}

export default function PlansScreen(): ReactElement {
  const tab = usePlansTab();
  const { plan, today, finished, filter } = tab;
  return (
    <Screen>
      <Header label="Race programs" title="Plans" />
      {plan && <ActivePlanCard plan={plan} today={today} />}
      <Section
        title={plan ? 'For your next race' : 'Find your program'}
        hint={plan && 'Starting another program ends the one you are on.'}
      >
        <RacePicker race={tab.race} today={today} onChange={filter} />
        <RaceLinks {...tab} />
        <Segments
          label="Race category"
          options={optionsOf(tab.categories)}
          value={tab.category}
          onChange={(category) => filter({ category })}
        />
        <Segments
          label="Level"
          options={optionsOf(LEVELS)}
          value={tab.level}
          onChange={(level) => filter({ level })}
        />
        {tab.race.date && tab.raceTooClose ? (
          <TooCloseNotice startDate={today} raceDate={tab.race.date} />
        ) : null}
        <Programs {...tab} />
      </Section>
      {finished.length > 0 && (
        <Section title="Past plans">
          {finished.map((enrollment) => (
            <ListCard
              key={enrollment.id}
              icon={enrollment.status === 'completed' ? 'trophy-outline' : 'close-circle-outline'}
              title={enrollment.title}
              detail={`${enrollment.status === 'completed' ? 'Finished' : 'Abandoned'} · ${raceText(enrollment)}`}
              onPress={() =>
                router.push(
                  `/${enrollment.status === 'completed' ? 'wrap-up' : 'plan'}?enrollmentId=${enrollment.id}`,
                )
              }
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
