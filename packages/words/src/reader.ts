import { type I18n, setupI18n } from '@lingui/core';
import { type CompiledMessage, compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { type Language, languageOf } from './languages';

/** Translations, each under its English. */
export type Catalogue = Record<string, string>;
export type Values = Record<string, string | number>;

const compiledMessages = new Map<string, CompiledMessage>();

function compileOnce(message: string): CompiledMessage {
  let compiled = compiledMessages.get(message);
  if (!compiled) compiledMessages.set(message, (compiled = compileMessageOrThrow(message)));
  return compiled;
}

/** Lingui decodes `\x41` and the like after filling values in, which would alter what a user wrote. */
function keepBackslashes(values: Values): Values {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.replaceAll('\\', '\\x5C') : value,
    ]),
  );
}

/** `Post|verb` reads "Post": the hint keeps apart two meanings that share an English word. */
export function withoutHint(message: string): string {
  return message.replace(/\|[a-z ]+$/, '');
}

/** Whoever words are being made for. */
export class Reader {
  readonly language: Language;
  private readonly lingui: I18n;

  constructor(
    /** Such as `de-CH`, whose region decides how numbers and dates look. */
    readonly locale: string,
    catalogue: Catalogue = {},
  ) {
    const language = (this.language = languageOf(locale) ?? 'en');
    this.lingui = setupI18n({ locale: language, locales: locale, messages: { [language]: catalogue } });
    this.lingui.setMessagesCompiler(compileOnce);
  }

  translate(message: string, values?: Values): string {
    return this.lingui.t(message, values && keepBackslashes(values), { message: withoutHint(message) });
  }
}

const ENGLISH = new Reader('en');
let findReader: () => Reader | undefined = () => ENGLISH;

/** The app has one reader at a time, and the server one for each request, push and mail. */
export function findReaderWith(find: () => Reader | undefined): void {
  findReader = find;
}

export function currentReader(): Reader {
  return findReader() ?? ENGLISH;
}

/** An ICU message in the current reader's language. `message` must be a literal, so that it can be extracted. */
export function t(message: string, values?: Values): string {
  return currentReader().translate(message, values);
}
