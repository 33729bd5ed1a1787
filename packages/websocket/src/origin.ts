const LOCAL_HOST_NAME =
  /^(?:localhost|(?:\d{1,3}\.){3}\d{1,3}|\[[\da-f:.]+\]|(?:[\w-]+\.)+local)$/i;
const ORIGIN = /^https?:\/\/(\[[^\]]*\]|[^:]*)(?::\d{1,5})?$/i;

/** Whether a URL's host is one that no public DNS record can claim: an IP address, `localhost` or a `.local` name. */
export function isLocalHostName(hostName: string): boolean {
  return LOCAL_HOST_NAME.test(hostName);
}

/**
 * Any web page may open a WebSocket to any address, so pages from named sites are kept out.
 * A terminal sends no origin, and React Native makes one from the address that it calls.
 */
export function isAllowedOrigin(origin: string | undefined): boolean {
  return (
    origin === undefined || isLocalHostName(ORIGIN.exec(origin)?.[1] ?? '')
  );
}
