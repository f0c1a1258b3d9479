import { RACE_PART_LABELS } from '@hyrox/domain/text/labels';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { NumberField } from '@/components/ui/NumberField';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { type StationChoiceProps, useStationChoice } from '@/hooks/raceDay/useStationChoice';

/** The athlete's changes to one station's plan. */
export function StationSheet(props: StationChoiceProps): ReactElement {
  const { station, onClose } = props;
  const choice = useStationChoice(props);
  const { plan, turn, sets, problems } = choice;
  return (
    <Sheet
      title={RACE_PART_LABELS[station]}
      onClose={onClose}
      dock={<Button label="Save" onPress={choice.save} />}
    >
      <Text>{plan.text}</Text>
      {turn && <Stepper label="Your share" value={plan.amount} {...turn} />}
      {station === 'wall_ball' && (
        <NumberField
          kind="whole"
          label="Your best unbroken set"
          hint="Fresh, with the race’s ball."
          value={choice.best}
          error={problems.best}
          onChange={choice.setBest}
        />
      )}
      {sets && (
        <Field
          figures
          label="Your own sets"
          hint="Optional. Put a dash, dot or space between them."
          inputMode="decimal"
          maxLength={120}
          placeholder={plan.sets.join('-')}
          error={problems.sets}
          {...sets}
        />
      )}
    </Sheet>
  );
}
