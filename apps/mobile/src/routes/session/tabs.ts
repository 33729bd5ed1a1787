import type { IconName } from '@/components/icon';

/** In the order of the tab bar. Each name is a file in `app/(session)`. */
export const TABS: readonly { name: string; title: string; icon: IconName }[] =
  [
    { name: 'queue', title: 'Queue', icon: 'playlist-music' },
    { name: 'search', title: 'Search', icon: 'magnify' },
    { name: 'soundcloud', title: 'SoundCloud', icon: 'soundcloud' },
  ];
