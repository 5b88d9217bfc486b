import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

const RETAINED_LINE_COUNT = 60;

/**
 * Starts a long-running command and resolves once a line of its output matches `readyPattern`.
 * It gets its own process group, so Ctrl-C reaches it once, through `stop`.
 */
export async function startProcess(command, args, { env, readyPattern, failurePattern, onLine }) {
  const child = spawn(command, args, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const exited = new Promise((resolve) => child.on('exit', resolve));
  const stop = () => {
    if (!child.killed) child.kill('SIGINT');
    return exited;
  };
  process.on('exit', stop);

  let recentLines = [];
  await new Promise((resolve, reject) => {
    const rejectStart = () =>
      reject(new Error(`${command} did not start:\n${recentLines.join('\n')}`));
    const handleLine = (line) => {
      recentLines = [...recentLines.slice(-RETAINED_LINE_COUNT), line];
      onLine?.(line);
      if (failurePattern?.test(line)) rejectStart();
      if (readyPattern.test(line)) resolve();
    };
    createInterface(child.stdout).on('line', handleLine);
    createInterface(child.stderr).on('line', handleLine);
    child.on('error', reject);
    exited.then(rejectStart);
  });
  return { stop, exited };
}
