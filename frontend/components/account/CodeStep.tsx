import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { View } from '@/components/ui/View';
import { type SignInForm } from '@/hooks/account/useSignIn';

export function CodeStep({ form }: { form: SignInForm }): ReactElement {
  const { problem, sent, busy } = form;
  return (
    <>
      <Notice
        icon={sent?.codeDelivery === 'terminal' ? 'terminal' : 'mail'}
        message={
          sent?.codeDelivery === 'terminal'
            ? `The code for ${sent.email} is printed in the terminal where the server runs.`
            : `We sent a code to ${sent?.email}. Check your spam folder if it is not there.`
        }
      />
      <Field
        label="6-digit code"
        hint="It works for 10 minutes."
        error={problem?.field === 'code' ? problem.message : undefined}
        value={form.code}
        onChangeText={form.setCode}
        onSubmitEditing={form.verify}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        autoFocus
      />
      <Button
        label={problem?.retry === 'verify' ? 'Try again' : 'Sign in'}
        busy={busy === 'verify'}
        onPress={form.verify}
      />
      <View className="flex-row flex-wrap justify-between">
        <Button variant="quiet" size="small" label="Change email" onPress={form.changeEmail} />
        <Button
          variant="quiet"
          size="small"
          label="Get a new code"
          busy={busy === 'send'}
          onPress={form.sendCode}
        />
      </View>
    </>
  );
}
