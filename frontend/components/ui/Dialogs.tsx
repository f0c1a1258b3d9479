import { type ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useFeedback } from '@/utils/feedback';
import { Appear } from './Appear';
import { Button } from './Button';
import { SURFACES } from './Card';
import { Text } from './Text';

/** Shows the questions put with `ask`, one at a time. */
export function Dialogs(): ReactElement | null {
  const question = useFeedback((state) => state.questions[0]);
  if (!question) return null;
  const { title, message, choices, cancel = 'Cancel', answer } = question;
  const dismiss = (): void => {
    if (cancel) answer(undefined);
  };
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={dismiss}>
      <View className="flex-1 items-center justify-center bg-scrim p-6">
        <Appear motion="rise" style={{ width: '100%', maxWidth: 400, maxHeight: '100%' }}>
          <View accessibilityViewIsModal className={`shrink ${SURFACES.card}`}>
            <ScrollView contentContainerStyle={{ padding: 16, gap: 8 }}>
              <Text variant="heading" level={2}>
                {title}
              </Text>
              {message ? <Text tone="muted">{message}</Text> : null}
              <View className="gap-2 pt-3">
                {choices.map(({ label, value, variant }, index) => (
                  <Button
                    key={label}
                    label={label}
                    variant={variant ?? (index === 0 ? 'primary' : 'secondary')}
                    onPress={() => answer(value)}
                  />
                ))}
                {cancel ? <Button label={cancel} variant="secondary" onPress={dismiss} /> : null}
              </View>
            </ScrollView>
          </View>
        </Appear>
      </View>
    </Modal>
  );
}
