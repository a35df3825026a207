import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. */
export class Mailbox {
  private readonly unread: { to: string; source: string }[] = [];
  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, { envelope }, done) => {
      void text(stream).then((source) => {
        this.unread.push(...envelope.rcptTo.map(({ address }) => ({ to: address, source })));
        done();
      });
    },
  });

  /** Gives the value for `SMTP_URL`. */
  async open(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `smtp://127.0.0.1:${(this.server.server.address() as AddressInfo).port}`;
  }

  /** Waits for the oldest unread mail to an address, and gives the code in it. */
  async nextCode(email: string): Promise<string> {
    for (let waitedMs = 0; waitedMs < 10_000; waitedMs += 20) {
      const index = this.unread.findIndex(({ to }) => to === email);
      const code =
        index < 0
          ? undefined
          : /Your code is (\d{6})/.exec(this.unread.splice(index, 1)[0]?.source ?? '')?.[1];
      if (code) return code;
      await setTimeout(20);
    }
    throw new Error(`No code was mailed to ${email}`);
  }

  close(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }
}
