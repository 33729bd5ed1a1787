import type { SessionDirectory } from '@group-music/session';
import Zeroconf from 'react-native-zeroconf';
import { createBrowser } from './directory/browser';
import { createPublisher } from './directory/publisher';

const zeroconf = new Zeroconf();

export const directory: SessionDirectory = {
  ...createPublisher(zeroconf),
  browse: createBrowser(zeroconf),
};
