export const SHORTEST_WITH_TYPO = 4;
const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиклмнопрстуфхцчшщъыьэюяіє',
  'αβγδεζηθικλμνξοπρσςτυφχψω',
];

/** Whether `word` starts with `typed`, given one letter that is wrong, missing, extra or swapped with the next. */
export function startsWithOneTypo(word: string, typed: string): boolean {
  let at = 0;
  while (at < typed.length && word[at] === typed[at]) at++;
  const rest = typed.slice(at + 1);
  const isSwap = word[at] === typed[at + 1] && word[at + 1] === typed[at];
  return (
    word.startsWith(rest, at + 1) ||
    word.startsWith(rest, at) ||
    word.startsWith(typed.slice(at), at + 1) ||
    (isSwap && word.startsWith(rest.slice(1), at + 2))
  );
}

/** All that may have been meant by a word with one such slip. */
export function correctionsOf(typed: string): string[] {
  const letters = [...typed];
  const alphabet = [...(ALPHABETS.find((each) => each.includes(letters[0] ?? '')) ?? '')];
  return letters.flatMap((letter, at) => {
    const [before, [next = '', ...later]] = [letters.slice(0, at).join(''), letters.slice(at + 1)];
    const after = next + later.join('');
    // Without its last letter, it already starts every word that has another letter there.
    if (!after) return before;
    return [
      before + after,
      before + next + letter + later.join(''),
      ...alphabet.flatMap((other) => [before + other + after, before + other + letter + after]),
    ];
  });
}
