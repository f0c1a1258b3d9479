import type { ScoredBlock } from '@hyrox/domain/model/log';
import { shownScore } from '@hyrox/domain/timer/correctedLog';
import type { ScoreEntry } from '@hyrox/domain/timer/logForm';
import { isEasyAmrap, scoredBlocksOf } from '@hyrox/domain/timer/scores';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { NumberField } from '@/components/ui/NumberField';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { View } from '@/components/ui/View';
import type { LogEditing } from '@/hooks/progress/useLogForm';

const LABELS = {
  timeSec: 'Your time',
  minutes: 'Minutes completed',
  rounds: 'Rounds',
  reps: 'Extra reps',
} as const;

function partsOf(block: ScoredBlock, isFinished: boolean): (keyof typeof LABELS)[] {
  if (block.format === 'emom') return ['minutes'];
  return isFinished ? ['timeSec'] : ['rounds', 'reps'];
}

function BlockScoreFields({
  block,
  editing,
}: {
  block: ScoredBlock;
  editing: LogEditing;
}): ReactElement {
  const { log, form, problems, change } = editing;
  const { blockOrder, heading, format } = block;
  const score = shownScore(log, block);
  const entry = form.scores?.[blockOrder];
  const isFinished = entry?.finished ?? score.timeSec !== undefined;
  const parts = partsOf(block, isFinished);
  const enter = (fields: ScoreEntry): void =>
    change({ scores: { ...form.scores, [blockOrder]: { ...entry, ...fields } } });
  // A tick has no score yet, and its estimates are not offered as one.
  const isUnscored = !log.scores.includes(score) && (editing.original.asPlanned || isFinished);
  return (
    <Card>
      <Text variant="label" level={2}>
        {isEasyAmrap(block) ? 'Rounds done' : 'Your score'} · {heading}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {parts.map((part) => (
          <NumberField
            key={part}
            kind={part === 'timeSec' ? 'clock' : 'whole'}
            label={LABELS[part]}
            className="grow basis-[7rem]"
            usualSec={block.lengthSec}
            value={entry?.[part] ?? (isUnscored ? undefined : score[part])}
            error={problems.scores[blockOrder]?.[part]}
            onChange={(value) => enter({ [part]: value })}
          />
        ))}
      </View>
      {parts.includes('reps') && (
        <Text variant="small">
          Count the reps of the round you were in. A run or a hold is one rep.
        </Text>
      )}
      {format === 'for_time' && (
        <Toggle
          label="Finished it"
          value={isFinished}
          onChange={(finished) =>
            change({ scores: { ...form.scores, [blockOrder]: { finished } } })
          }
        />
      )}
    </Card>
  );
}

/** Every score that the workout promised. A score sets the work that its block is credited with. */
export function ScoreFields({ editing }: { editing: LogEditing }): ReactElement {
  return (
    <>
      {scoredBlocksOf(editing.log).map((block) => (
        <BlockScoreFields key={block.blockOrder} block={block} editing={editing} />
      ))}
    </>
  );
}
