import { type SeasonChange } from '@hyrox/domain/program/seasonTypes';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { toggleChange } from '@/hooks/plan/planActions';

/** What the plan changed from the logs, each with the way to decline it. */
export function Lessons({ changes }: { changes: readonly SeasonChange[] }): ReactElement {
  return (
    <>
      {changes.map((change) => {
        const label = change.declined ? 'Accept after all' : 'Decline';
        return (
          <Notice
            key={change.id}
            icon="git-branch"
            message={change.declined ? `You declined this: ${change.text}` : change.text}
          >
            <Button
              label={label}
              spokenLabel={`${label}: ${change.text}`}
              variant="quiet"
              size="small"
              onPress={() => toggleChange(change)}
            />
          </Notice>
        );
      })}
    </>
  );
}
