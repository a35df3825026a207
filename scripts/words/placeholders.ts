import { type CompiledMessage, compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

function namesIn(tokens: CompiledMessage): string[] {
  return tokens.flatMap((token) => {
    if (typeof token === 'string') return [];
    const [name, , cases] = token;
    const branches = typeof cases === 'object' && cases ? Object.values(cases).filter(Array.isArray) : [];
    return [name, ...branches.flatMap(namesIn)];
  });
}

/** The values that an ICU message needs, in alphabetical order. Throws if it is malformed. */
export function placeholdersOf(message: string): string[] {
  return [...new Set(namesIn(compileMessageOrThrow(message)))].sort();
}
