// The library ships no types. These are the parts in use; Android's default implementation is NSD.
declare module 'react-native-zeroconf' {
  export default class Zeroconf {
    scan(type: string, protocol: string, domain: string): void;
    stop(): void;
    publishService(
      type: string,
      protocol: string,
      domain: string,
      name: string,
      port: number,
      txt: Record<string, string>,
    ): void;
    unpublishService(name: string): void;
    on(
      event: 'resolved' | 'published',
      listener: (service: { readonly name: string }) => void,
    ): void;
    on(event: 'remove', listener: (name: string) => void): void;
    on(event: 'error', listener: (error: Error) => void): void;
  }
}
