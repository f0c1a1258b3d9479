import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useContactForm } from '@/hooks/account/useContactForm';

export default function Contact(): ReactElement {
  const { message, set, errors, sending, send } = useContactForm();
  return (
    <Screen dock={<Button label="Send" icon="send" busy={sending} onPress={send} />}>
      <Header
        back
        label="Settings"
        title="Contact"
        subtitle="A question, a fault or an idea? Any reply goes to the address that you sign in with."
      />
      <Field
        label="Subject"
        value={message.subject}
        error={errors.subject}
        onChangeText={(subject) => set({ subject })}
      />
      <Field
        label="Message"
        multiline
        value={message.body}
        error={errors.body}
        onChangeText={(body) => set({ body })}
      />
    </Screen>
  );
}
