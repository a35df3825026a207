import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { describeApi } from './description';

/** The description that 0.1.0 served. It is never regenerated. */
const RELEASED = new URL('../../test/fixtures/0.1.0-openapi.json.gz', import.meta.url);

/** Each field and value of a JSON schema as one line, such as `.plan.stops[].lat number` or `.state = lobby`. */
function linesOf(schema, at: string): string[] {
  if (!schema) return [];
  const values = schema.enum ?? (schema.const === undefined ? [] : [schema.const]);
  return [
    ...(schema.type && !['object', 'array'].includes(schema.type) ? [`${at} ${schema.type}`] : []),
    ...values.map((value) => `${at} = ${value}`),
    ...(schema.required ?? []).map((name) => `${at}.${name} required`),
    ...(schema.anyOf ?? schema.oneOf ?? []).flatMap((option) => linesOf(option, at)),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, field]) => linesOf(field, `${at}.${name}`)),
    ...linesOf(schema.items, `${at}[]`),
  ];
}

const bodyOf = (message) => message?.content?.['application/json']?.schema;

/** What each call of an OpenAPI document takes and gives. */
function surfaceOf({ paths }): Record<string, { takes: string[]; gives: string[] }> {
  const calls = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters = [], requestBody, responses }]) => {
      const inAddress = {
        properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
        required: parameters.filter(({ required }) => required).map(({ name }) => name),
      };
      const takes = [...linesOf(inAddress, ''), ...linesOf(bodyOf(requestBody), '')];
      return [`${method.toUpperCase()} ${path}`, { takes, gives: linesOf(bodyOf(responses[200]), '') }];
    }),
  );
  return Object.fromEntries(calls);
}

/** Still accepted, but the server now words each step itself, as the changelog says. */
const IGNORED_INPUT = '.plan.route.steps[].instruction string';

const isRequirement = (line) => line.endsWith(' required');
const fieldOf = (line) => line.slice(0, line.indexOf(' '));
const parentOf = (line) => fieldOf(line).replace(/[^.]*$/, '');

test('every call of 0.1.0 still takes what it took, needs no more, and gives what it gave', async () => {
  const released = surfaceOf(JSON.parse(gunzipSync(readFileSync(RELEASED)).toString()));
  const current = surfaceOf(await describeApi());
  expect(released['POST /convoys/join'].takes).toContain('.code required');
  const breaks = Object.entries(released).flatMap(([call, then]) => {
    const now = current[call];
    if (!now) return [`${call} is gone`];
    const wasSent = (line) =>
      parentOf(line) === '.' || then.takes.some((old) => old.startsWith(parentOf(line)));
    const wasGiven = (line) => then.gives.some((old) => fieldOf(old) === fieldOf(line));
    const faults = {
      'no longer takes': then.takes.filter(
        (line) => !isRequirement(line) && ![...now.takes, IGNORED_INPUT].includes(line),
      ),
      'now needs': now.takes.filter(
        (line) => isRequirement(line) && !then.takes.includes(line) && wasSent(line),
      ),
      'no longer gives': then.gives.filter((line) => !now.gives.includes(line)),
      'may now give': now.gives.filter(
        (line) => line.endsWith(' null') && !then.gives.includes(line) && wasGiven(line),
      ),
    };
    return Object.entries(faults).flatMap(([fault, lines]) =>
      lines.map((line) => `${call} ${fault} ${line}`),
    );
  });
  expect(breaks).toEqual([]);
});
