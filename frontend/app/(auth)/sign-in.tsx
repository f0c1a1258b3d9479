import { type ReactElement } from 'react';
import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep } from '@/components/account/EmailStep';
import { FirstSync } from '@/components/account/FirstSync';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useGate } from '@/hooks/shell/useGate';
import { useSignIn } from '@/hooks/account/useSignIn';

function SignInCard(): ReactElement {
  const form = useSignIn();
  const { notice, problem, sent } = form;
  return (
    <Card className="gap-4">
      {notice && !sent ? <Notice message={notice} /> : null}
      {problem && !problem.field && <Notice warning message={problem.message} />}
      {sent ? <CodeStep form={form} /> : <EmailStep form={form} />}
      <Button variant="quiet" size="small" label="Privacy" onPress={form.openPrivacy} />
    </Card>
  );
}

export default function SignInScreen(): ReactElement {
  const signedOut = useGate() === 'signed_out';
  return (
    <Screen>
      <View className="grow justify-center gap-3">
        <Header
          label="8 runs · 8 stations"
          title={'Train for race\u00a0day'}
          subtitle="Race programs week by week, and workouts for the kit you have."
        />
        {signedOut ? <SignInCard /> : <FirstSync />}
      </View>
      <Text variant="small" className="text-center">
        This app is not affiliated with or endorsed by HYROX.
      </Text>
    </Screen>
  );
}
