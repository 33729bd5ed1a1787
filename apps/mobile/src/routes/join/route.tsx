import { useLocalSearchParams } from 'expo-router';
import { NetworkDeniedBanner } from '@/components/access-banners';
import { MusicCard } from '@/components/music-card';
import { Screen } from '@/components/screen';
import { usePermissions } from '@/hooks/use-permissions';
import { Invitation } from './components/invitation';
import { NearbyList } from './components/nearby-list';
import { TypedAddress } from './components/typed-address';

export function JoinRoute() {
  const { address } = useLocalSearchParams();
  const { isNetworkDenied } = usePermissions();
  return (
    <Screen title="Join a session">
      {isNetworkDenied && <NetworkDeniedBanner />}
      {typeof address === 'string' ? (
        <Invitation key={address} linked={address} />
      ) : (
        <>
          <NearbyList />
          <TypedAddress />
        </>
      )}
      <MusicCard />
    </Screen>
  );
}
