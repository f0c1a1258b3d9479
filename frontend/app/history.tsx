import { dayAndMonth } from '@hyrox/domain/calendar/dayLabels';
import { countOf } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { LogRow } from '@/components/progress/LogRow';
import { NoLogs } from '@/components/progress/NoLogs';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ListScreen } from '@/components/ui/ListScreen';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import { useHistoryList } from '@/hooks/progress/useHistoryList';
import { useLogActions } from '@/hooks/progress/useLogActions';

/** On a tall phone, so that the first paint leaves no gap. */
const ROWS_IN_VIEW = 9;

/** "Mar 2027" */
const monthOf = (day: string): string => `${dayAndMonth(day).slice(-3)} ${day.slice(0, 4)}`;

export default function History(): ReactElement {
  const { logs, loaded, units } = useHistoryList();
  const { remove } = useLogActions();
  const add = (
    <IconButton
      label="Log training"
      icon="add"
      color="accent"
      onPress={() => router.push('/log-training')}
    />
  );
  return (
    <ListScreen
      top={<Header back label={countOf(logs.length, 'workout')} title="History" actions={add} />}
      data={logs}
      keyExtractor={({ id }) => id}
      initialNumToRender={ROWS_IN_VIEW}
      ListEmptyComponent={<NoLogs loaded={loaded} />}
      renderItem={({ item: log, index }) => (
        <>
          {log.localDate.slice(0, 7) !== logs[index - 1]?.localDate.slice(0, 7) && (
            <Text variant="label" level={2} className="py-2">
              {monthOf(log.localDate)}
            </Text>
          )}
          <SwipeRow
            actions={[
              { label: 'Delete', icon: 'trash', destructive: true, onPress: () => remove(log.id) },
            ]}
          >
            <LogRow log={log} units={units} />
          </SwipeRow>
        </>
      )}
    />
  );
}
