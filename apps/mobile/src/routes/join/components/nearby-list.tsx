import { formatAddress } from '@group-music/protocol';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { SectionLabel } from '@/components/section-label';
import { Spinner } from '@/components/spinner';
import { sessionSize } from '@/components/wording';
import { useJoin } from '@/hooks/use-join';
import { useNearbySessions } from '@/hooks/use-nearby-sessions';
import { usePalette } from '@/theme/use-palette';

export function NearbyList() {
  const { sessions, hasLooked } = useNearbySessions();
  const { join, joining, error } = useJoin();
  const palette = usePalette();
  const joiningAt = joining && formatAddress(joining);

  return (
    <>
      <View className="flex-row items-center gap-2 pt-1">
        <View className="size-2 bg-accent" />
        <SectionLabel>Live nearby</SectionLabel>
      </View>
      {sessions.map((session) => (
        <Row
          key={session.sessionId}
          title={session.hostName}
          subtitle={sessionSize(session)}
          onPress={() => join(session.address)}
          leading={<Avatar name={session.hostName} color={palette.primary} />}
          accessory={
            <View className="size-11 items-center justify-center rounded-control bg-accent-soft">
              {joiningAt === formatAddress(session.address) ? (
                <Spinner label="Joining" />
              ) : (
                <Icon name="arrow-right-bold" color="accent-text" />
              )}
            </View>
          }
        />
      ))}
      {sessions.length === 0 && (
        <Card className="py-0">
          <EmptyState
            icon="access-point"
            message={
              hasLooked
                ? "No sessions nearby — make sure you're on the same Wi-Fi or hotspot."
                : 'Looking for sessions on this Wi-Fi or hotspot…'
            }
          />
        </Card>
      )}
      {error && <Banner icon="alert" message={error} />}
    </>
  );
}
