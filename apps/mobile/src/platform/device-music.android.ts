import { androidMusic } from './device-music/android-music';
import { createDeviceMusic } from './device-music/create-device-music';
import { phoneStore } from './device-music/phone-store';

export const deviceMusic = createDeviceMusic(phoneStore, androidMusic);
