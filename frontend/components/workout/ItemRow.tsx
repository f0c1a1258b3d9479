import { type Trainee } from '@hyrox/domain/athlete/trainee';
import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import { type Item } from '@hyrox/domain/model/workout';
import { capitalised } from '@hyrox/domain/text/words';
import { doseText, intensityText, rampText, standInText } from '@hyrox/domain/workout/describe';
import { ruledOutText } from '@hyrox/domain/workout/notices';
import { type ReactElement } from 'react';
import { ExerciseFigure } from '@/components/figures/ExerciseFigure';
import { IconButton } from '@/components/ui/IconButton';
import { Tap } from '@/components/ui/Tap';
import { Text, type Tone } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

interface Props {
  item: Item;
  trainee: Trainee;
  /** A warm-up or cool-down item, whose effort goes without saying. */
  plain: boolean;
  onOpen: () => void;
  onSwap?: () => unknown;
}

export function ItemRow({ item, trainee, plain, onOpen, onSwap }: Props): ReactElement {
  const { units } = trainee;
  const { name } = exerciseOf(item.exerciseId);
  const dose = doseText(item);
  const showsIntensity = !plain || item.loadKg !== undefined || item.paceZone !== undefined;
  const details: [text: string | undefined, tone: Tone][] = [
    [showsIntensity ? capitalised(intensityText(item, units)) : undefined, 'muted'],
    [item.reason, 'accent'],
    [rampText(item, units), 'muted'],
    [item.note, 'muted'],
    [standInText(item), 'data'],
    [ruledOutText(item, trainee), 'warning'],
  ];
  const lines = details.filter(([text]) => text);
  return (
    <View className="flex-row items-center border-t border-raised">
      <Tap
        aria-label={[name, dose, ...lines.map(([text]) => text)].filter(Boolean).join(', ')}
        onPress={onOpen}
        className="min-h-11 flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1 py-2.5 active:opacity-60"
      >
        <View aria-hidden>
          <ExerciseFigure exerciseId={item.exerciseId} size={48} />
        </View>
        <View className="min-w-[60%] flex-1 gap-0.5 web:min-w-[min(8rem,100%)]">
          <Text variant={plain ? 'body' : 'strong'}>
            {dose ? (
              <Text variant="strong" tone={plain ? 'muted' : 'accent'}>
                {dose}
                {'  '}
              </Text>
            ) : null}
            {name}
          </Text>
          {lines.map(([text, tone]) => (
            <Text key={text} variant="small" tone={tone}>
              {text}
            </Text>
          ))}
        </View>
      </Tap>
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
