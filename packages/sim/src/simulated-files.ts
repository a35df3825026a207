import { randomUUID } from 'node:crypto';
import type { Files, FileUpload, Ports } from '@convoy/client';

export class SimulatedFiles implements Files {
  readonly kept = new Map<string, Blob>();

  constructor(private readonly send: Ports['fetch']) {}

  /** Stands for picking a file and keeping it; gives its name. */
  add(bytes: Uint8Array): string {
    const name = randomUUID();
    this.kept.set(name, new Blob([new Uint8Array(bytes)]));
    return name;
  }

  async exists(name: string): Promise<boolean> {
    return this.kept.has(name);
  }

  async remove(name: string): Promise<void> {
    this.kept.delete(name);
  }

  async upload(name: string, { url, headers, signal, onProgress }: FileUpload): ReturnType<Files['upload']> {
    const body = new FormData();
    body.append('file', this.kept.get(name) ?? new Blob([]), name);
    const response = await this.send(new Request(url, { method: 'POST', headers, body, signal }));
    onProgress(1);
    return { status: response.status, body: await response.text() };
  }
}
