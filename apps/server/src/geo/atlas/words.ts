const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', ø: 'o', æ: 'ae', œ: 'oe', ł: 'l', đ: 'd', ı: 'i' };

/** German and Dutch join these to a name or not, and people do not remember which. */
const ENDINGS = ['strasse', 'str', 'weg', 'platz', 'gasse', 'allee', 'pass', 'straat', 'laan'];
const JOINED_ENDING = new RegExp(`(?<=[a-z]{3})(${ENDINGS.join('|')})(?![a-z])`, 'g');

export function searchKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\p{M}·]/gu, '')
    .toLowerCase()
    .replace(/[ßøæœłđı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** A road's number is a word of its own, however it is written: CG2, CG-2 or CG 2. So is the end of Goethestraße. */
export function wordsOf(text: string): string[] {
  if (!text) return [];
  const key = searchKey(text).replace(JOINED_ENDING, ' $1');
  return key.match(/\d[^ ]*|[^ \d]+/g) ?? [];
}

/** A name's own words, and then all else that finds it: its aliases, its joined forms, and "ue" for "ü". */
export function findingWordsOf(name: string, aliases: string, nameWords = wordsOf(name)): string[] {
  const spelledOut = name.replace(/[äöü]/gi, '$&e');
  const words = [...nameWords, ...wordsOf(aliases), ...(spelledOut === name ? [] : wordsOf(spelledOut))];
  const joined = words.flatMap((word, index) =>
    index > 0 && ENDINGS.includes(word) ? words[index - 1] + word : [],
  );
  return [...words, ...joined];
}
