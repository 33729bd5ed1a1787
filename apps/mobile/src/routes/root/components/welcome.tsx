import { Card } from '@/components/card';
import { Logo } from '@/components/logo';
import { NameForm } from '@/components/name-form';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';

export function Welcome() {
  return (
    <Screen>
      <Logo />
      <Card>
        <Text role="heading" aria-level={2} variant="heading">
          What’s your name?
        </Text>
        <NameForm action="Continue" />
        <Text variant="small" tone="muted">
          Friends see it beside your songs. There is no account.
        </Text>
      </Card>
    </Screen>
  );
}
