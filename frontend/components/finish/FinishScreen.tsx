import type { LiveWorkout } from '@hyrox/domain/timer/liveWorkout';
import type { ReactElement } from 'react';
import { FeelFields } from '@/components/logForm/FeelFields';
import { LogFigures } from '@/components/logForm/LogFigures';
import { SaveDock } from '@/components/logForm/SaveDock';
import { ScoreFields } from '@/components/logForm/ScoreFields';
import { ShareToggles } from '@/components/logForm/ShareToggles';
import { SplitFields } from '@/components/logForm/SplitFields';
import { TotalFields } from '@/components/logForm/TotalFields';
import { undoLabel } from '@/components/player/Controls';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useFinish } from '@/hooks/player/useFinish';
import { EndQuestionCard } from './EndQuestionCard';
import { FinishHeader } from './FinishHeader';
import { LiftGains } from './LiftGains';

export function FinishScreen({ live }: { live: LiveWorkout }): ReactElement {
  const {
    editing,
    trainee,
    sharing,
    hasWork,
    question,
    undoable,
    answer,
    undo,
    discard,
    ...empty
  } = useFinish(live);
  const { log, form, units, change } = editing;
  const dock = hasWork ? (
    <SaveDock label="Save workout" editing={editing} />
  ) : (
    <Button label="Close without saving" onPress={empty.close} />
  );
  return (
    <Screen dock={dock}>
      <FinishHeader
        title={log.title}
        done={hasWork}
        action={
          undoable && (
            <IconButton
              label={undoLabel(undoable)}
              icon="arrow-undo"
              color="accent"
              onPress={undo}
            />
          )
        }
      />
      {question && (
        <EndQuestionCard
          question={question}
          answer={live.endAnswer}
          units={units}
          onAnswer={answer}
        />
      )}
      {hasWork ? (
        <>
          <LogFigures log={log} units={units} />
          <LiftGains splits={log.splits} trainee={trainee} />
          {(!question || live.endAnswer) && <ScoreFields editing={editing} />}
          <FeelFields editing={editing} />
          <BelowFold>
            <SplitFields editing={editing} />
            <Section title="Corrections" hint="Change anything that went differently.">
              <TotalFields editing={editing} />
            </Section>
            <ShareToggles
              choices={sharing}
              onChange={(id, on) => change({ share: { ...form.share, [id]: on } })}
            />
            <Button
              label="Discard workout"
              variant="danger"
              className="mt-3"
              disabled={editing.saving}
              onPress={discard}
            />
          </BelowFold>
        </>
      ) : (
        <Notice message="None of the main work was recorded, so there is nothing to save.">
          <Button
            label="Log it without the timer"
            variant="quiet"
            size="small"
            onPress={empty.logWithoutTimer}
          />
        </Notice>
      )}
    </Screen>
  );
}
