import { UNNAMED_PIN } from '@convoy/contract';
import { findReaderWith, Reader } from '@convoy/words';
import fr from '@convoy/words/catalogues/fr.json';
import { afterEach, expect, test } from 'vitest';
import { describeNews } from './news-words';

afterEach(() => findReaderWith(() => undefined));

test('a stop called at a pin is named in each listener’s language, and a real name is left alone', () => {
  findReaderWith(() => new Reader('fr', fr));
  const heard = (name) => describeNews({ kind: 'stop-called', stopKind: 'regroup', name }, 'km').speech;
  expect(heard(UNNAMED_PIN)).toBe('Regroupement à l’endroit marqué');
  expect(heard('Viewpoint')).toBe('Regroupement à Viewpoint');
});
