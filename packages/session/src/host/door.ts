import {
  type DecodeFailure,
  type Message,
  type Payload,
  type Result,
  type Socket,
  TIMING,
} from '@group-music/protocol';
import { createLink, type Link } from '../shared/link.ts';
import type { Pulse } from '../shared/pulse.ts';
import { explainDecodeFailure, SAY } from '../shared/words.ts';
import { type Attendance, turnAway } from './attendance.ts';
import type { Guest } from './roster.ts';

/** Past this the oldest is dropped, so idle connections can't lock guests out. */
const MAX_STRANGERS = 64;

export interface DoorOptions {
  readonly sessionId: string;
  readonly hostId: string;
  readonly pulse: Pulse;
  readonly attendance: Attendance;
  summary(): Payload<'summary'>;
  /** Returns the guest's offence, if any. */
  onGuestMessage(guest: Guest, link: Link, message: Message): string | null;
  onArrival(link: Link): void;
}

/** Takes each connection from its first message to a known guest, and drops any that breaks the protocol. */
export function createDoor(options: DoorOptions) {
  const { sessionId, hostId, pulse, attendance } = options;
  /** Connections that have not said hello, and since when. */
  const strangers = new Map<Link, number>();

  function dismiss(link: Link, text: string): void {
    strangers.delete(link);
    turnAway(link, text);
  }

  function greet(link: Link, message: Message): Guest | null {
    strangers.delete(link);
    if (message.type === 'summaryRequest') {
      link.send({ type: 'summary', payload: options.summary() });
      link.close();
    } else if (message.type !== 'hello') turnAway(link, SAY.helloFirst);
    else if (message.sessionId !== sessionId) turnAway(link, SAY.sessionEnded);
    else {
      const guest = attendance.arrive(message, link);
      if (guest.ok) {
        options.onArrival(link);
        return guest.value;
      }
      turnAway(link, guest.error);
    }
    return null;
  }

  function offenceIn(
    guest: Guest,
    link: Link,
    message: Message,
  ): string | null {
    if (message.senderId !== guest.deviceId || message.sessionId !== sessionId)
      return SAY.notYou;
    guest.lastHeardMs = pulse.awakeMs();
    return options.onGuestMessage(guest, link, message);
  }

  return {
    accept(socket: Socket): void {
      let guest: Guest | null = null;

      function onMessage(message: Result<Message, DecodeFailure>): void {
        if (guest) {
          const offence = message.ok
            ? offenceIn(guest, link, message.value)
            : explainDecodeFailure(message.error, 'guest');
          if (offence) attendance.hangUp(guest, offence);
        } else if (message.ok) guest = greet(link, message.value);
        else dismiss(link, explainDecodeFailure(message.error, 'guest'));
        pulse.check();
      }

      const link = createLink(socket, {
        sessionId,
        senderId: hostId,
        awakeMs: pulse.awakeMs,
        onMessage,
        onClose() {
          strangers.delete(link);
          if (guest?.link === link) guest.link = null;
          pulse.check();
        },
      });
      strangers.set(link, pulse.awakeMs());
      const [oldest] = strangers.keys();
      if (oldest && strangers.size > MAX_STRANGERS)
        dismiss(oldest, SAY.tooManyConnections);
      pulse.check();
    },

    dismissSilent(): void {
      for (const [link, sinceMs] of strangers) {
        if (pulse.awakeMs() - sinceMs >= TIMING.helloWithinMs)
          dismiss(link, SAY.helloTooLate);
      }
    },

    close(): void {
      for (const link of strangers.keys()) dismiss(link, SAY.sessionEnded);
    },
  };
}
