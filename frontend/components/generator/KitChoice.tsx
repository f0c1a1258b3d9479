import { type ReactElement } from 'react';
import { KitContents } from '@/components/kits/KitContents';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import type { GeneratorForm } from '@/hooks/generator/useGeneratorForm';

/** A saved kit in one tap, then changes that hold for this workout only. */
export function KitChoice({
  kits,
  choices: { kit },
  choose,
  profile,
}: GeneratorForm): ReactElement {
  return (
    <Section title="Equipment">
      <Segments
        label="Kit"
        options={kits.map(({ id, name }) => ({ value: id, label: name }))}
        value={kit.id}
        onChange={(id) => choose({ kit: kits.find((each) => each.id === id) ?? kit })}
      />
      <KitContents
        kit={kit}
        units={profile.units}
        onChange={(changed) => choose({ kit: changed })}
      />
    </Section>
  );
}
