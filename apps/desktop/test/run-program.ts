import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';

/** Starts a program for the length of a test. */
export function runProgram(command, args, options = {}) {
  const child = spawn(command, args, options);
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
    });
  }
  return {
    child,
    status: once(child, 'close').then(([status]) => status),
    output: () => output,
    prints: (text) =>
      expect.poll(() => output, { timeout: 30_000 }).toMatch(text),
    type: (line) => child.stdin.write(`${line}\n`),
  };
}
