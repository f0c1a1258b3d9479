import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';

export interface Figure {
  value: string;
  caption: string;
  tone?: Tone;
  icon?: IconName;
}

/** Two to four values side by side, each over its caption. Put it in a Card. */
export function FigureStrip({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-around gap-3">
      {figures.map(({ value, caption, tone }) => (
        <View key={caption} accessible className="max-w-full items-center gap-0.5">
          <Text variant="figure" tone={tone}>
            {value}
          </Text>
          <Text variant="label" className="text-center">
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Coloured figures, two by two. */
export function FigureTiles({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(({ value, caption, tone = 'accent', icon }) => (
        <View
          key={caption}
          accessible
          className="min-w-32 grow basis-[45%] gap-1 rounded-md bg-card p-4"
        >
          {icon && <Icon name={icon} color={tone} />}
          <Text variant="figure" tone={tone}>
            {value}
          </Text>
          <Text variant="label">{caption}</Text>
        </View>
      ))}
    </View>
  );
}
