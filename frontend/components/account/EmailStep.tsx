import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { type SignInForm } from '@/hooks/account/useSignIn';

export function EmailStep({ form }: { form: SignInForm }): ReactElement {
  const { problem, options, busy } = form;
  return (
    <>
      <Field
        label="Email"
        hint={
          options?.codeDelivery === 'terminal'
            ? 'This server has no mail set up, so your code is printed in its terminal.'
            : 'We email you a code. New here? This makes your account.'
        }
        error={problem?.field === 'email' ? problem.message : undefined}
        value={form.email}
        onChangeText={form.setEmail}
        onSubmitEditing={form.sendCode}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button
        label={problem?.retry ? 'Try again' : 'Send code'}
        busy={busy === 'send'}
        onPress={form.sendCode}
      />
      {options && options.providers.length > 0 && (
        <Text variant="label" className="text-center">
          or
        </Text>
      )}
      {options?.providers.map(({ id, name }) => (
        <Button
          key={id}
          variant="secondary"
          label={`Continue with ${name}`}
          busy={busy === 'social'}
          onPress={() => form.continueWith(id)}
        />
      ))}
    </>
  );
}
