import type { Cancel, Clock, Frame, Socket } from '@group-music/protocol';

export interface FakeSocket extends Socket {
  readonly isClosed: boolean;
  /** Holds what arrives, as a suspended app's socket does, until this is false and `pump` is called. */
  isHeld: boolean;
  pump(): void;
}

export interface FakeSocketPair {
  readonly ends: readonly [FakeSocket, FakeSocket];
  /** For frames sent from now on. Order is kept whatever the delay. */
  delayMs: number;
  /** Loses what is in flight, and tells both ends. */
  drop(): void;
  /** Loses what is in flight and all that follows, and tells nobody, as when a phone leaves the Wi-Fi. */
  dropSilently(): void;
}

const CLOSE = Symbol('close');
type Delivery = Frame | typeof CLOSE;

export function createFakeSocketPair(
  clock: Clock,
  delayMs = 0,
): FakeSocketPair {
  const inFlight = new Set<Cancel>();
  let isCut = false;

  function createEnd(peerIndex: 0 | 1) {
    const arrived: Delivery[] = [];
    let lastArrivalAt = 0;

    function transmit(delivery: Delivery): void {
      if (isCut || end.isClosed) return;
      lastArrivalAt = Math.max(lastArrivalAt, clock.now() + pair.delayMs);
      const cancel = clock.after(lastArrivalAt - clock.now(), () => {
        inFlight.delete(cancel);
        ends[peerIndex].receive(delivery);
      });
      inFlight.add(cancel);
    }

    const end = {
      onmessage: null as Socket['onmessage'],
      onclose: null as Socket['onclose'],
      isClosed: false,
      isHeld: false,
      send: (frame: Frame) => transmit(frame),
      close(): void {
        transmit(CLOSE);
        end.isClosed = true;
      },
      receive(delivery: Delivery): void {
        arrived.push(delivery);
        end.pump();
      },
      pump(): void {
        while (!end.isHeld && !end.isClosed) {
          const delivery = arrived.shift();
          if (delivery === undefined) return;
          end.isClosed = delivery === CLOSE;
          if (delivery === CLOSE) end.onclose?.();
          else end.onmessage?.(delivery);
        }
      },
    };
    return end;
  }

  const ends = [createEnd(1), createEnd(0)] as const;
  const pair: FakeSocketPair = {
    ends,
    delayMs,
    dropSilently() {
      isCut = true;
      for (const cancel of inFlight) cancel();
      inFlight.clear();
    },
    drop() {
      pair.dropSilently();
      for (const end of ends) clock.after(0, () => end.receive(CLOSE));
    },
  };
  return pair;
}
