import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { type Item } from '@hyrox/domain/model/workout';
import { capitalised } from '@hyrox/domain/text/words';
import { doseText, intensityText, standInText } from '@hyrox/domain/workout/describe';
import { type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface Props {
  item: Item;
  units: Units;
  /** A warm-up or cool-down item, whose effort goes without saying. */
  plain: boolean;
  onOpen: () => void;
  onSwap?: () => unknown;
}

export function ItemRow({ item, units, plain, onOpen, onSwap }: Props): ReactElement {
  const { name } = exerciseOf(item.exerciseId);
  const dose = doseText(item);
  const showsIntensity = !plain || item.loadKg !== undefined || item.paceZone !== undefined;
  const intensity = showsIntensity ? capitalised(intensityText(item, units)) : '';
  const standIn = standInText(item);
  return (
    <View className="flex-row items-center border-t border-raised">
      <Pressable
        role="button"
        aria-label={[name, dose, intensity, standIn, item.note].filter(Boolean).join(', ')}
        onPress={onOpen}
        className="min-h-11 flex-1 justify-center gap-0.5 py-2.5 active:opacity-60"
      >
        <Text variant={plain ? 'body' : 'strong'}>
          {dose ? (
            <Text variant="strong" tone={plain ? 'muted' : 'accent'}>
              {dose}
              {'  '}
            </Text>
          ) : null}
          {name}
        </Text>
        {intensity ? <Text variant="small">{intensity}</Text> : null}
        {item.note ? <Text variant="small">{item.note}</Text> : null}
        {standIn ? (
          <Text variant="small" tone="data">
            {standIn}
          </Text>
        ) : null}
      </Pressable>
      {onSwap && (
        <IconButton
          label={`Swap ${name}`}
          icon="swap-horizontal"
          className="-mr-2"
          onPress={onSwap}
        />
      )}
    </View>
  );
}
