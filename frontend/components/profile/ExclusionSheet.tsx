import { searchExercises } from '@hyrox/domain/catalog/searchExercises';
import { type ReactElement, useState } from 'react';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';

interface Props {
  excluded: readonly string[];
  onToggle: (exerciseId: string) => unknown;
  onClose: () => void;
}

const MAX_SHOWN = 20;

/** The text is held inside the sheet, since a phone's sheet is given new children a frame late. */
function Choices({ excluded, onToggle }: Omit<Props, 'onClose'>): ReactElement {
  const [query, setQuery] = useState('');
  const found = searchExercises(query);
  return (
    <>
      <SearchField label="Search exercises" value={query} onChangeText={setQuery} />
      {found.slice(0, MAX_SHOWN).map(({ id, name }) => (
        <Toggle key={id} label={name} value={excluded.includes(id)} onChange={() => onToggle(id)} />
      ))}
      {found.length === 0 && <Text tone="muted">No exercise has that name.</Text>}
      {found.length > MAX_SHOWN && (
        <Text variant="small">{`Search to find the other ${found.length - MAX_SHOWN}.`}</Text>
      )}
    </>
  );
}

export function ExclusionSheet({ onClose, ...choices }: Props): ReactElement {
  return (
    <Sheet title="Never give me" onClose={onClose}>
      <Choices {...choices} />
    </Sheet>
  );
}
