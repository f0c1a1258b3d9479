import { RACE_ORDER, segmentLabel } from '@hyrox/domain/pacing/segments';
import { readSegmentSec } from '@hyrox/domain/pacing/segmentTimes';
import { type ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { TimeRow } from './TimeRow';

interface Props {
  texts: readonly string[];
  onChange: (texts: string[]) => void;
}

/** The 16 splits of a race that was run. */
export function SplitFields({ texts, onChange }: Props): ReactElement {
  const type = (index: number, text: string): void =>
    onChange(RACE_ORDER.map((_, at) => (at === index ? text : (texts[at] ?? ''))));
  return (
    <>
      <Text variant="small">Copy all 16 from your results page. Leave out the roxzone.</Text>
      {RACE_ORDER.map((part, index) => {
        const text = texts[index] ?? '';
        return (
          <TimeRow
            key={index}
            label={segmentLabel(index)}
            highlighted={part !== 'run'}
            text={text}
            problem={text ? readSegmentSec(index, text).problem : undefined}
            onChange={(typed) => type(index, typed)}
          />
        );
      })}
    </>
  );
}
