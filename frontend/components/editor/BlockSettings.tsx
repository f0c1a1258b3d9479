import { type Format, FORMATS } from '@hyrox/domain/model/vocabulary';
import { FORMAT_LABELS } from '@hyrox/domain/text/labels';
import {
  type EditedBlock,
  FORMAT_FIELDS,
  withFormat,
  withUnread,
} from '@hyrox/domain/workout/edits';
import type { BlockField, WorkoutProblem } from '@hyrox/domain/workout/validate';
import type { ReactElement } from 'react';
import { ChipChoice } from '@/components/ui/ChipGroup';
import { NumberField } from '@/components/ui/NumberField';
import { optionsOf } from '@/components/ui/options';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { messageFor } from './Problem';

const MEANINGS: Record<Format, string> = {
  amrap: 'As many rounds as you can before the time cap.',
  emom: 'One exercise each minute, in turn. Rest for what is left of the minute.',
  for_time: 'All the rounds as fast as you can. Rest comes between rounds.',
  interval: 'Each exercise lasts the work time, or its own target. Rest follows each.',
  straight: 'Sets at your own pace. Rest comes between rounds.',
};

/** `scale` is how many stored units one typed unit is. */
const FIELDS = {
  rounds: { label: 'Rounds', kind: 'whole', scale: 1, placeholder: '1' },
  timeCapSec: {
    label: 'Time cap (min)',
    kind: 'decimal',
    unit: 'min',
    scale: 60,
    placeholder: 'None',
  },
  workSec: { label: 'Work (s)', kind: 'whole', unit: 's', scale: 1, placeholder: 'By target' },
  restSec: { label: 'Rest (s)', kind: 'whole', unit: 's', scale: 1, placeholder: 'None' },
} as const satisfies Record<BlockField, unknown>;

interface Props {
  block: EditedBlock;
  problems: readonly WorkoutProblem[];
  onChange: (block: EditedBlock) => void;
}

export function BlockSettings({ block, problems, onChange }: Props): ReactElement {
  return (
    <>
      <ChipChoice
        label="Format"
        options={optionsOf(FORMATS, FORMAT_LABELS)}
        value={block.format}
        onChange={(format) => onChange(withFormat(block, format))}
      />
      <Text variant="small">{MEANINGS[block.format]}</Text>
      <View className="flex-row flex-wrap gap-2">
        {FORMAT_FIELDS[block.format].map((field) => {
          const { scale, ...shown } = FIELDS[field];
          const stored = block[field];
          return (
            <NumberField
              key={block.format + field}
              unreadText={block.unread?.[field]}
              {...shown}
              className="min-w-[7.5rem] max-w-full flex-1"
              value={stored === undefined ? undefined : Math.round((stored / scale) * 100) / 100}
              error={messageFor(problems, field)}
              onChange={(typed, text) =>
                onChange({
                  ...block,
                  unread: withUnread(block.unread, field, typed, text),
                  [field]: typed === undefined ? undefined : Math.round(typed * scale),
                })
              }
            />
          );
        })}
      </View>
    </>
  );
}
