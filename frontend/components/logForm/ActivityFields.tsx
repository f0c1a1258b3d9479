import type { Activity } from '@hyrox/domain/model/log';
import { ACTIVITY_LABELS } from '@hyrox/domain/timer/otherTraining';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ChipChoice } from '@/components/ui/ChipGroup';
import { Labelled } from '@/components/ui/Labelled';
import { optionsOf } from '@/components/ui/options';
import { Segments } from '@/components/ui/Segments';
import { Toggle } from '@/components/ui/Toggle';
import type { LogEditing } from '@/hooks/progress/useLogForm';

const ACTIVITIES = Object.entries(ACTIVITY_LABELS).map(([value, label]) => ({
  value: value as Activity,
  label,
}));
const CLASS_FOCUSES = optionsOf(['legs', 'engine', 'stations'] as const);

/** What kind of training it was, for a log that is no workout of the app's. */
export function ActivityFields({
  editing: { log, change },
}: {
  editing: LogEditing;
}): ReactElement {
  return (
    <Card>
      <ChipChoice
        label="Kind of training"
        options={ACTIVITIES}
        value={log.activity}
        onChange={(activity) => change({ activity })}
      />
      {log.activity === 'class' && (
        <Labelled label="It was mostly">
          <Segments
            label="It was mostly"
            options={CLASS_FOCUSES}
            value={log.classFocus}
            onChange={(classFocus) => change({ classFocus })}
          />
        </Labelled>
      )}
      <Toggle
        label="It was hard"
        hint="Hard training counts in your plan’s week."
        value={log.hard ?? false}
        onChange={(hard) => change({ hard })}
      />
    </Card>
  );
}
