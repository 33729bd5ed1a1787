import { createBrowserStore } from './device-music/browser-store';
import { createDeviceMusic } from './device-music/create-device-music';

export const deviceMusic = createDeviceMusic(createBrowserStore(), null);
