import type { LocalNetwork } from './ports';

/** The page itself comes from the local network, so a browser has nothing more to ask. */
export const localNetwork: LocalNetwork = { isAllowed: async () => true };
