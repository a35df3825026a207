import { unzipSync } from 'fflate';
import type { TestServer } from '../../../test/test-server';
import { sendInput } from './walk';

interface Parameter {
  name: string;
  required?: boolean;
  schema: { enum?: string[] };
}

type Paths = Record<string, { get?: { parameters?: Parameter[] } }>;

/** Ids by the first part of the paths that take them, such as `clubs`. Other paths are tried with all of them. */
export type KnownIds = Record<string, string[]>;

const WHOLE_WORLD: Record<string, number[]> = { west: [-180], south: [-90], east: [180], north: [90] };

function valuesFor({ name, required, schema }: Parameter, path: string, ids: KnownIds): unknown[] {
  if (name === 'id') return ids[path.split('/')[1] ?? ''] ?? Object.values(ids).flat();
  const values = schema.enum ?? WHOLE_WORLD[name] ?? ids[name.replace(/Id$/, 's')] ?? [];
  return required || schema.enum ? values : [undefined, ...values];
}

async function textOf(response: Response): Promise<string> {
  if (response.headers.get('content-type') !== 'application/zip') return response.text();
  return Buffer.concat(Object.values(unzipSync(new Uint8Array(await response.arrayBuffer())))).toString();
}

/** Calls every `GET` that the API describes, with every id and every choice of option, and gives each answer by its call. */
export async function crawl(server: TestServer, token: string, ids: KnownIds): Promise<Map<string, string>> {
  const { paths } = (await (await server.request('GET', '/openapi.json')).json()) as { paths: Paths };
  const answers = new Map<string, string>();
  for (const [path, { get }] of Object.entries(paths)) {
    let inputs: object[] = get ? [{}] : [];
    for (const parameter of get?.parameters ?? [])
      inputs = valuesFor(parameter, path, ids).flatMap((value) =>
        inputs.map((input) => (value === undefined ? input : { ...input, [parameter.name]: value })),
      );
    await Promise.all(
      inputs.map(async (input) => {
        const call = `GET ${path} ${JSON.stringify(input)}`;
        const response = await sendInput(server, `GET ${path}`, input, token);
        if (response.status >= 500) throw new Error(`${call} failed`);
        answers.set(call, await textOf(response));
      }),
    );
  }
  return answers;
}
