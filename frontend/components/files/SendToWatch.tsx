import type { DatedWorkout } from '@hyrox/domain/files/watchFiles';
import { hasRuns } from '@hyrox/domain/files/watchSteps';
import { type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { sendToWatch } from '@/hooks/files/exports';

export function SendToWatch(run: DatedWorkout): ReactElement | null {
  if (!hasRuns(run.workout)) return null;
  return <Chip label="Send to a watch" onPress={() => sendToWatch([run])} />;
}
