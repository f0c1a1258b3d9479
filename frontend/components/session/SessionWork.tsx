import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { BlockList } from '@/components/workout/BlockList';
import { type SessionView } from '@/hooks/session/useSession';
import { LastTimeCard } from './LastTimeCard';
import { SwapList } from './SwapList';

/** What follows a session's summary: what to know first, last time, and the work itself. */
export function SessionWork({
  plan,
  workout,
  trainee,
  last,
  tweaks,
  restorePlanned,
}: SessionView): ReactElement {
  return (
    <>
      {restorePlanned && (
        <Notice icon="create" message="This is your own version, so the plan will not change it.">
          <Button
            label="Use the plan’s version"
            variant="quiet"
            size="small"
            onPress={restorePlanned}
          />
        </Notice>
      )}
      {workout.notices?.map((notice) => (
        <Notice key={notice} message={notice} />
      ))}
      {last && <LastTimeCard last={last} />}
      <Section title="The workout">
        <BlockList
          blocks={workout.blocks}
          trainee={trainee}
          division={plan.enrollment.division}
          onSwap={tweaks && (({ item }) => tweaks.swap(item))}
          sheetExtra={
            tweaks && (({ item }, close) => <SwapList item={item} tweaks={tweaks} onDone={close} />)
          }
        />
      </Section>
    </>
  );
}
