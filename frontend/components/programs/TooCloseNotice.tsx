import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

export function TooCloseNotice({ message }: { message: string }): ReactElement {
  return (
    <Notice warning message={message}>
      <Button
        label="Generate a workout"
        variant="secondary"
        size="small"
        icon="flash"
        onPress={() => router.dismissTo('/generate')}
      />
    </Notice>
  );
}
