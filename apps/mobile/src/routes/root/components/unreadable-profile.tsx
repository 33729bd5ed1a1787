import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Logo } from '@/components/logo';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { loadProfile, startNewProfile } from '@/stores/profile';

interface Props {
  problem: string;
}

export function UnreadableProfile({ problem }: Props) {
  return (
    <Screen>
      <Logo />
      <Card>
        <Text role="heading" aria-level={2} variant="heading">
          Your profile didn’t load
        </Text>
        <Text role="alert">{problem}</Text>
        <Text variant="small" tone="muted">
          A new profile only needs a name. The old one stays on this device, and
          your music is not touched.
        </Text>
        <Button tone="primary" label="Try again" onPress={loadProfile} />
        <Button label="Start a new profile" onPress={startNewProfile} />
      </Card>
    </Screen>
  );
}
