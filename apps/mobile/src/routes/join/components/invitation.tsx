import { formatAddress } from '@group-music/protocol';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { SectionLabel } from '@/components/section-label';
import { Spinner } from '@/components/spinner';
import { Text } from '@/components/text';
import { sessionName, sessionSize } from '@/components/wording';
import { useGoBack } from '@/hooks/use-go-back';
import { useInvitation } from '@/hooks/use-invitation';
import { useJoin } from '@/hooks/use-join';

interface Props {
  /** The address as the link gave it. */
  linked: string;
}

/** A link never joins by itself, since joining shares a library. */
export function Invitation({ linked }: Props) {
  const { address, found, retry } = useInvitation(linked);
  const { join, joining, error } = useJoin();
  const goBack = useGoBack();

  return (
    <Card>
      <SectionLabel>Invitation</SectionLabel>
      {found === null && <Spinner label="Looking for the session" />}
      {found?.ok === false && <Banner icon="alert" message={found.error} />}
      {found?.ok === false && address && (
        <Button tone="primary" label="Try again" onPress={retry} />
      )}
      {found?.ok && address && (
        <>
          <Text variant="headline">
            Join {sessionName(found.value.hostName)}?
          </Text>
          <Text variant="small" tone="muted">
            {sessionSize(found.value)} · {formatAddress(address)}
          </Text>
          <Text variant="small" tone="muted">
            They will see your name, and your songs if you share them below.
          </Text>
          {error && <Banner icon="alert" message={error} />}
          <Button
            tone="primary"
            label="Join"
            busy={joining !== null}
            onPress={() => join(address)}
          />
        </>
      )}
      <Button label="Not now" onPress={goBack} />
    </Card>
  );
}
