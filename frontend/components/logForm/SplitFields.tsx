import { type ReactElement, useState } from 'react';
import { SplitTable } from '@/components/progress/SplitTable';
import { Section } from '@/components/ui/Section';
import type { LogEditing } from '@/hooks/progress/useLogForm';
import { SplitSheet } from './SplitSheet';

/** More would bury what comes after them. */
const FIRST_SPLITS = 8;

export function SplitFields({ editing }: { editing: LogEditing }): ReactElement | null {
  const { log, units, changeSplits } = editing;
  const [openIndex, setOpenIndex] = useState<number>();
  const open = openIndex === undefined ? undefined : log.splits[openIndex];
  if (log.splits.length === 0) return null;
  return (
    <Section title="Splits" hint="Tap one to change its time, reps or load.">
      <SplitTable
        splits={log.splits}
        units={units}
        first={FIRST_SPLITS}
        onOpen={(split) => setOpenIndex(log.splits.indexOf(split))}
      />
      {open && (
        <SplitSheet
          split={open}
          splits={log.splits}
          units={units}
          onChange={changeSplits}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </Section>
  );
}
