import type { WorkoutProblem } from '@hyrox/domain/workout/validate';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';

export function messageFor(
  problems: readonly WorkoutProblem[],
  field: WorkoutProblem['field'],
): string | undefined {
  return problems.find((problem) => problem.field === field)?.message;
}

/** An error that belongs to a list or a row, and so has no field to show it. */
export function Problem({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Text variant="small" tone="warning" role="alert">
      {message}
    </Text>
  );
}
