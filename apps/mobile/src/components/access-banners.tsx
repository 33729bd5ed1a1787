import { Linking } from 'react-native';
import { canShare, useMusic } from '@/stores/music';
import { Banner } from './banner';
import { Button } from './button';
import { IconButton } from './icon-button';

function openSettings() {
  void Linking.openSettings();
}

/** Shows only while media access is denied. */
export function MediaDeniedBanner() {
  const isDenied = useMusic((music) => music.access === 'denied');
  const hasImports = useMusic(canShare);
  if (!isDenied) return null;
  return (
    <Banner
      icon="music-off"
      message={`Your library is not shared, because media access is off.${hasImports ? ' Imported songs can still be shared.' : ''}`}
      action={
        <IconButton icon="cog" label="Open Settings" onPress={openSettings} />
      }
    />
  );
}

export function NetworkDeniedBanner() {
  return (
    <Banner
      icon="wifi-lock"
      message="Group Music needs Local Network access to reach phones nearby. Turn it on in Settings, then come back."
    >
      <Button icon="cog" label="Open Settings" onPress={openSettings} />
    </Banner>
  );
}
