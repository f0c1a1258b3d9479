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

/** Coloured figures, two by two. One that is wider than half takes a row of its own. */
export function FigureTiles({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {figures.map(({ value, caption, tone = 'accent', icon }) => (
        <View key={caption} accessible className="min-w-[49.9%] max-w-full grow p-1">
          <View className="grow gap-1 rounded-md bg-card p-4">
            {icon && <Icon name={icon} color={tone} />}
            <Text variant="figure" tone={tone}>
              {value}
            </Text>
            <Text variant="label">{caption}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
