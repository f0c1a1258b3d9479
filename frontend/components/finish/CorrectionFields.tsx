import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import type { Block } from '@hyrox/domain/model/workout';
import { blockName } from '@hyrox/domain/workout/describe';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LoadField } from '@/components/editor/LoadField';
import { DistanceField } from '@/components/progress/DistanceField';
import { NumberField } from '@/components/ui/NumberField';
import { Section } from '@/components/ui/Section';
import type { Finish } from '@/hooks/player/useFinish';

type Props = Pick<Finish, 'form' | 'correctable' | 'problems' | 'units' | 'change'> & {
  blocks: readonly Block[];
};

export function CorrectionFields({
  form,
  correctable,
  problems,
  units,
  change,
  blocks,
}: Props): ReactElement {
  const { activeSec, timedRunM, loads } = correctable;

  function loadLabel({ exerciseId, blockOrder }: (typeof loads)[number]): string {
    const { name } = exerciseOf(exerciseId);
    const block = blocks[blockOrder];
    const isRepeated = loads.some(
      (other) => other.exerciseId === exerciseId && other.blockOrder !== blockOrder,
    );
    return isRepeated && block ? `${name}, ${blockName(block)}` : name;
  }

  return (
    <Section title="Corrections" hint="Change anything that went differently.">
      <View className="gap-4 pt-1">
        <NumberField
          kind="clock"
          label="Duration"
          hint="Minutes, or minutes and seconds as 42:30."
          value={form.activeSec ?? activeSec}
          error={problems.activeSec}
          onChange={(value) => change({ activeSec: value })}
        />
        {timedRunM !== undefined && (
          <DistanceField
            units={units}
            label="Distance of timed runs"
            hint="Estimated from your pace. Enter your watch’s figure if you have one."
            metres={form.timedRunM ?? timedRunM}
            error={problems.timedRunM}
            onChange={(value) => change({ timedRunM: value })}
          />
        )}
        {loads.map((load) => (
          <LoadField
            key={load.key}
            label={loadLabel(load)}
            exerciseId={load.exerciseId}
            units={units}
            loadKg={form.loadsKg?.[load.key] ?? load.loadKg}
            error={problems.loadsKg[load.key]}
            onChange={(kg) => change({ loadsKg: { ...form.loadsKg, [load.key]: kg } })}
          />
        ))}
      </View>
    </Section>
  );
}
