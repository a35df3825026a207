import { type ChildProcess, spawn } from 'node:child_process';

/** Plain JavaScript, since a TypeScript loader would take as much memory as the roads. It ends with its parent. */
const PROGRAM = `
const actor = new (require(process.argv[1]).Actor)(process.argv[2]);
process.on('disconnect', () => process.exit());
process.on('message', ({ id, method, request }) =>
  actor[method](request).then(
    (value) => process.send({ id, value }),
    ({ message, httpCode }) => process.send({ id, failure: { message, httpCode } }),
  ),
);`;

const SMALL_FOOTPRINT = {
  // Each thread holds its own copy of the tiles. With two, one long route holds up no reroute.
  UV_THREADPOOL_SIZE: '2',
  // Otherwise glibc keeps the memory of the largest tiles that each thread has ever read.
  MALLOC_MMAP_THRESHOLD_: '262144',
  NODE_OPTIONS: '',
};

interface Reply {
  id: number;
  value?: unknown;
  failure?: { message: string; httpCode?: number };
}

/** One road graph in a process of its own, because Valhalla frees a graph only by ending, and its crash must not end a drive. */
export class ValhallaProcess {
  hasEnded = false;
  private readonly child: ChildProcess;
  private readonly waiting = new Map<number, { resolve(value: unknown): void; reject(error: Error): void }>();
  private lastId = 0;

  constructor(packageFile: string, config: object) {
    const args = ['--input-type=commonjs', '-e', PROGRAM, packageFile, JSON.stringify(config)];
    this.child = spawn(process.execPath, ['--max-semi-space-size=2', ...args], {
      env: { ...process.env, ...SMALL_FOOTPRINT },
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    })
      .on('message', (reply: Reply) => this.settle(reply))
      .on('error', ({ message }) => this.end(message))
      .on('exit', (code, signal) => this.end(signal ?? `exit code ${code}`));
    this.child.channel?.unref();
  }

  /** It keeps this process alive only while a question is open. */
  ask(method: string, request: object): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const id = ++this.lastId;
      this.waiting.set(id, { resolve, reject });
      this.child.ref();
      this.child.send({ id, method, request });
    });
  }

  end(reason: string): void {
    this.hasEnded = true;
    this.child.kill('SIGKILL');
    for (const id of this.waiting.keys())
      this.settle({ id, failure: { message: `Valhalla stopped (${reason})` } });
  }

  private settle({ id, value, failure }: Reply): void {
    const question = this.waiting.get(id);
    this.waiting.delete(id);
    if (this.waiting.size === 0) this.child.unref();
    if (failure) question?.reject(Object.assign(new Error(failure.message), failure));
    else question?.resolve(value);
  }
}
