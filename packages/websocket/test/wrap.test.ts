import { LIMITS, type Socket } from '@group-music/protocol';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { wrapWebSocket } from '../src/index.ts';
import { CLOSE_GRACE_MS } from '../src/limits.ts';

/** Like React Native's: `send` throws while connecting, and `close` then does nothing. */
class PhoneWebSocket extends EventTarget {
  isConnected = false;
  sent = [];
  send(data) {
    if (!this.isConnected) throw new Error('INVALID_STATE_ERR');
    this.sent.push(data);
  }
  close() {
    this.isConnected = false;
  }
  emit(type, data) {
    if (type === 'open') this.isConnected = true;
    this.dispatchEvent(new MessageEvent(type, { data }));
  }
}

let phone: PhoneWebSocket;
let socket: Socket;
beforeEach(() => {
  vi.useFakeTimers();
  phone = new PhoneWebSocket();
  socket = Object.assign(wrapWebSocket(phone), {
    onmessage: vi.fn(),
    onclose: vi.fn(),
  });
});
afterEach(() => {
  expect(vi.getTimerCount()).toBe(0);
  vi.useRealTimers();
});

test('a close while connecting takes effect when the connection opens', () => {
  socket.close();
  phone.emit('open');
  phone.emit('message', 'late');
  expect(phone.isConnected).toBe(false);
  phone.emit('close');
  expect(socket.onmessage).not.toHaveBeenCalled();
  expect(socket.onclose).not.toHaveBeenCalled();
});

test('a connection that opens long after its close delivers no stale greeting', () => {
  socket.send('hello');
  socket.close();
  vi.advanceTimersByTime(CLOSE_GRACE_MS);
  phone.emit('open');
  expect([phone.sent, phone.isConnected]).toEqual([[], false]);
});

test('a failure is reported once, and later frames are dropped', () => {
  phone.emit('error');
  phone.emit('close');
  socket.send('late');
  expect(socket.onclose).toHaveBeenCalledOnce();
  expect(phone.sent).toEqual([]);
});

test('a host that passes the size limit is left', () => {
  phone.emit('open');
  phone.emit('message', new ArrayBuffer(LIMITS.messageBytes));
  phone.emit('message', new ArrayBuffer(LIMITS.messageBytes + 1));
  expect(socket.onmessage).toHaveBeenCalledOnce();
  expect(socket.onclose).toHaveBeenCalledOnce();
  expect(phone.isConnected).toBe(false);
});
