import { LEVELS, RACE_PARTS, SEXES } from '@hyrox/domain/model/vocabulary';
import { RACE_PART_LABELS } from '@hyrox/domain/text/labels';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ChipSet } from '@/components/ui/ChipGroup';
import { optionsOf } from '@/components/ui/options';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { GeneratorForm } from '@/hooks/generator/useGeneratorForm';

const STYLES = optionsOf(['solo', 'race', 'partner'] as const);
const LOAD_LABELS = { women: 'Women’s', men: 'Men’s' };

function Stations({ choices, choose, findWeakSpots }: GeneratorForm): ReactElement {
  return (
    <>
      <Text variant="small">
        Runs and stations in turn, up to a full simulation. Choose stations, or none for the whole
        race.
      </Text>
      <ChipSet
        label="Stations"
        options={optionsOf(RACE_PARTS, RACE_PART_LABELS)}
        values={choices.stations}
        onChange={(stations) => choose({ stations })}
      />
      <Button
        label="My weak spots"
        variant="secondary"
        size="small"
        onPress={() => choose({ stations: findWeakSpots() })}
      />
    </>
  );
}

function Partner({ choices: { partner }, choose }: GeneratorForm): ReactElement {
  return (
    <>
      <Text variant="small">You go, I go. Each exercise shows both of your loads.</Text>
      <View className="flex-row flex-wrap gap-2">
        <Select
          label="Partner’s level"
          className="shrink grow basis-[9rem]"
          options={optionsOf(LEVELS)}
          value={partner.level}
          onChange={(level) => choose({ partner: { ...partner, level } })}
        />
        <Select
          label="Partner’s loads"
          className="shrink grow basis-[9rem]"
          options={optionsOf(SEXES, LOAD_LABELS)}
          value={partner.sex}
          onChange={(sex) => choose({ partner: { ...partner, sex } })}
        />
      </View>
    </>
  );
}

export function StyleChoice(form: GeneratorForm): ReactElement {
  const { style } = form.choices;
  return (
    <Section title="Style">
      <Segments
        label="Style"
        options={STYLES}
        value={style}
        onChange={(next) => form.choose({ style: next })}
      />
      {style === 'race' && <Stations {...form} />}
      {style === 'partner' && <Partner {...form} />}
    </Section>
  );
}
