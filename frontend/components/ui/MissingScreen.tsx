import { type ComponentProps, type ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Loading } from './Loading';
import { Screen } from './Screen';

interface Props extends Omit<ComponentProps<typeof EmptyState>, 'children'> {
  header: { label: string; title: string };
  /** Said instead, while the subject may still turn up. */
  loading?: string | false;
  wayOut: { label: string; onPress: () => void };
}

/** Stands in for a screen whose subject is not there. */
export function MissingScreen({ header, loading, wayOut, ...state }: Props): ReactElement {
  return (
    <Screen>
      <Header back {...header} />
      {loading ? (
        <Loading label={loading} />
      ) : (
        <EmptyState {...state}>
          <Button {...wayOut} />
        </EmptyState>
      )}
    </Screen>
  );
}
