import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../src/cli/main.ts', import.meta.url));

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs the `convoy` command as an operator would, on a free port, and waits for it to print its address. */
export async function spawnServer(
  args: string[],
  environment: Record<string, string>,
  onOutput: (text: string) => void = () => {},
  /** What Node is given before the command's own arguments. */
  program = ['--import', 'tsx', CLI],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...program, ...args], {
    env: { ...process.env, PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.setEncoding('utf8').on('data', (text: string) => {
      onOutput(text);
      const address = /https?:\/\/localhost:\d+/.exec(text)?.[0];
      if (address) resolve(address);
    });
    void exited.then(([code]) => reject(new Error(`convoy ${args.join(' ')} exited with ${code}`)));
  });
  return {
    url,
    child,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
