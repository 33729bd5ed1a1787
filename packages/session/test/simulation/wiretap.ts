/** What one run of a guest's app has said and been told, read off the wire with no help from the engine. */
export function createRun(personId) {
  return {
    personId,
    isKilled: false,
    notices: [],
    /** Taps that the app took without a word. */
    quietTaps: 0,
    /** By `seq`. */
    sent: new Map(),
    delivered: new Set(),
    refused: new Set(),
    shown: new Set(),
  };
}

/** States and chunks are many and large, and the views show what came of them. */
const parse = (frame) =>
  typeof frame === 'string' && frame.length < 300 ? JSON.parse(frame) : {};

function tap(socket, { onSend, onReceive }) {
  const tapped = {
    onmessage: null,
    onclose: null,
    close: socket.close,
    send(frame) {
      onSend(parse(frame));
      socket.send(frame);
    },
  };
  socket.onclose = () => tapped.onclose();
  socket.onmessage = (frame) =>
    onReceive(parse(frame), () => tapped.onmessage(frame));
  return tapped;
}

const refusedSeq = ({ type, payload }) => type === 'error' && payload.seq;

export function tapGuestEnd(world, run, socket, afterFrame) {
  return tap(socket, {
    onSend(message) {
      if (message.seq && !run.sent.has(message.seq))
        run.sent.set(message.seq, { ...message, at: world.clock.now() });
    },
    onReceive(message, handle) {
      const noticesBefore = run.notices.length;
      handle();
      afterFrame();
      const seq = refusedSeq(message);
      if (!seq || run.notices.length === noticesBefore) return;
      world.check(2, !run.shown.has(seq), 'one refusal was shown twice');
      run.shown.add(seq);
      world.count('refusalsShown');
    },
  });
}

export function tapHostEnd(world, run, socket) {
  return tap(socket, {
    onSend(message) {
      if (refusedSeq(message)) run.refused.add(message.payload.seq);
      if (message.type === 'fileRequest') socket.isStarting = true;
      if (message.type !== 'fileAck' || !socket.isStarting) return;
      socket.isStarting = false;
      if (message.payload.offset > 0) world.count('transfersResumed');
    },
    onReceive({ type, seq, payload }, handle) {
      if (run.delivered.has(seq)) world.count('actionsRepeated');
      if (seq) run.delivered.add(seq);
      if (type === 'leave' || (type === 'share' && !payload.library))
        world.withdrawnAt.set(run.personId, world.clock.now());
      handle();
    },
  });
}
