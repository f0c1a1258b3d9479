import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { MissingScreen } from '@/components/ui/MissingScreen';

export default function UnknownLink(): ReactElement {
  return (
    <MissingScreen
      header={{ label: 'Wrong turn', title: 'Not found' }}
      icon="compass"
      title="This link leads nowhere"
      message="Check it for a typing slip, or carry on from Today."
      wayOut={{ label: 'Go to Today', onPress: () => router.replace('/') }}
    />
  );
}
