import { musicLibrary } from '../../modules/music-library';
import { createDeviceMusic } from './device-music/create-device-music';
import { createIosMusic } from './device-music/ios-music';
import { phoneStore } from './device-music/phone-store';

export const deviceMusic = createDeviceMusic(
  phoneStore,
  musicLibrary && createIosMusic(musicLibrary),
);
