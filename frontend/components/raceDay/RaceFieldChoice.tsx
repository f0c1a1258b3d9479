import { type RaceField } from '@hyrox/domain/catalog/fieldSplits';
import { type RaceCategory } from '@hyrox/domain/model/vocabulary';
import { sexesIn } from '@hyrox/domain/race/paceDraft';
import { capitalised } from '@hyrox/domain/text/words';
import { type ReactElement } from 'react';
import { optionsOf } from '@/components/ui/options';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';

interface Props {
  categories: readonly RaceCategory[];
  field: RaceField;
  onChange: (field: RaceField) => void;
}

export function RaceFieldChoice({ categories, field, onChange }: Props): ReactElement {
  const { raceCategory, sex } = field;
  return (
    <>
      {categories.length > 1 ? (
        <Segments
          label="Category"
          options={optionsOf(categories)}
          value={raceCategory}
          onChange={(picked) => picked !== raceCategory && onChange({ raceCategory: picked, sex })}
        />
      ) : (
        <Text variant="label">{capitalised(raceCategory)}</Text>
      )}
      <Segments
        label="Field"
        options={optionsOf(sexesIn(raceCategory))}
        value={sex}
        onChange={(picked) => picked !== sex && onChange({ raceCategory, sex: picked })}
      />
    </>
  );
}
