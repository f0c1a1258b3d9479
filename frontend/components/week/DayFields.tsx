import { minutesOn } from '@hyrox/domain/athlete/kits';
import {
  commitmentsOn,
  DAY_MINUTES,
  MAX_COMMITMENTS_A_DAY,
  stepMinutes,
  weekdayKitId,
  withCommitment,
  withKitOn,
  withMinutesOn,
} from '@hyrox/domain/athlete/weekForm';
import { weekdayName } from '@hyrox/domain/calendar/dayLabels';
import { type ReactElement } from 'react';
import { kitOptions } from '@/components/kits/kitOptions';
import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/ChipGroup';
import { Labelled } from '@/components/ui/Labelled';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { View } from '@/components/ui/View';
import { type ProfileFields } from '@/hooks/profile/useProfileDraft';
import { newId } from '@/utils/origin';
import { CommitmentFields } from './CommitmentFields';

interface Props {
  fields: ProfileFields;
  weekday: number;
  trains: boolean;
}

function OwnSession({ fields: { draft, change, set }, weekday }: Props): ReactElement {
  const minutes = minutesOn(draft, weekday);
  return (
    <>
      <Stepper
        {...DAY_MINUTES}
        label={`Time on ${weekdayName(weekday)}`}
        value={minutes}
        valueText={`${minutes} min`}
        step={stepMinutes}
        onChange={(stepped) => change((own) => withMinutesOn(own, weekday, stepped))}
      />
      <Labelled label="Kit">
        <ChipChoice
          label={`Kit on ${weekdayName(weekday)}`}
          options={kitOptions(draft)}
          value={weekdayKitId(draft, weekday)}
          onChange={(kitId) => change((own) => withKitOn(own, weekday, kitId))}
        />
      </Labelled>
      <Toggle
        label="Keep my long run here"
        value={draft.longRunDay === weekday}
        onChange={(pinned) => set({ longRunDay: pinned ? weekday : undefined })}
      />
    </>
  );
}

/** One day of the week. A commitment takes the place of the plan's own session. */
export function DayFields(props: Props): ReactElement {
  const { fields, weekday, trains } = props;
  const commitments = commitmentsOn(fields.draft, weekday);

  function add(): void {
    const id = newId();
    const blank = { id, weekday, title: '', kind: 'class', minutes: 60, hard: true } as const;
    fields.change((own) => withCommitment(own, id, blank));
  }

  return (
    <View className="gap-3 pb-3">
      {trains && commitments.length === 0 && <OwnSession {...props} />}
      {commitments.length > 0 && (
        <Text variant="small">
          It counts as this day’s training, and the week is built around it.
        </Text>
      )}
      {commitments.map((commitment) => (
        <CommitmentFields
          key={commitment.id}
          commitment={commitment}
          onChange={(next) => fields.change((own) => withCommitment(own, commitment.id, next))}
        />
      ))}
      {commitments.length < MAX_COMMITMENTS_A_DAY && (
        <Button
          label={commitments.length > 0 ? 'Add another' : 'Add a class, club run or sport'}
          icon="add"
          variant="secondary"
          size="small"
          onPress={add}
        />
      )}
    </View>
  );
}
