import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

export type NodeProcess = ReturnType<typeof spawnNode>;

/** Runs Node.js in a child process and collects its output. */
export function spawnNode(nodeArguments: string[], options: SpawnOptions) {
  const child = spawn(process.execPath, nodeArguments, { ...options, stdio: 'pipe' });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  /** Resolves once the process, and every descendant that inherited its output, has exited. */
  const exitCode = once(child, 'close').then(() => child.exitCode);

  return {
    pid: child.pid,
    exitCode,
    getOutput: () => output,

    async waitForOutput(text: string) {
      while (!output.includes(text)) {
        const hasExited = await Promise.race([
          once(child.stdout, 'data').then(() => false),
          exitCode.then(() => true),
        ]);
        if (hasExited) throw new Error(`The process exited before printing "${text}":\n${output}`);
      }
    },

    /** Returns the exit code, or null if the signal itself ended the process. */
    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return exitCode;
    },
  };
}
