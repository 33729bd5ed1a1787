import { useRouter } from 'expo-router';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Logo } from '@/components/logo';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { dismissEndMessage, useSessionStore } from '@/stores/session';
import { NameRow } from './components/name-row';
import { SoloLinks } from './components/solo-links';

export function OpeningRoute() {
  const router = useRouter();
  const endMessage = useSessionStore((state) => state.endMessage);
  return (
    <Screen>
      <Logo />
      {endMessage && (
        <Banner
          icon="speaker-off"
          message={endMessage}
          action={
            <IconButton
              icon="close"
              label="Dismiss"
              onPress={dismissEndMessage}
            />
          }
        />
      )}
      <NameRow />
      <Card>
        <SectionLabel>Listen together</SectionLabel>
        <Text variant="small" tone="muted">
          Host on the phone that’s connected to the speaker. Everyone else
          joins, with or without internet.
        </Text>
        <Button
          tone="primary"
          icon="speaker"
          label="Host"
          onPress={() => router.push('/host')}
        />
        <Button
          icon="account-multiple-plus"
          label="Join"
          onPress={() => router.push('/join')}
        />
      </Card>
      <SoloLinks />
    </Screen>
  );
}
