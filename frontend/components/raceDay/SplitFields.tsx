import { splitProblem } from '@hyrox/domain/race/result';
import { RACE_ORDER, segmentLabel } from '@hyrox/domain/race/segments';
import { type ReactElement } from 'react';
import { TimeRow } from './TimeRow';

interface Props {
  splitsSec: readonly (number | null)[];
  onChange: (splitsSec: (number | null)[]) => void;
}

/** The 16 splits of a race that was run. */
export function SplitFields({ splitsSec, onChange }: Props): ReactElement {
  return (
    <>
      {splitsSec.map((sec, index) => (
        <TimeRow
          key={index}
          label={segmentLabel(index)}
          highlighted={RACE_ORDER[index] !== 'run'}
          sec={sec}
          problem={splitProblem(sec)}
          onChange={(typed) => onChange(splitsSec.map((held, at) => (at === index ? typed : held)))}
        />
      ))}
    </>
  );
}
