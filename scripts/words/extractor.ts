import type { ExtractorType } from '@lingui/conf';
import ts from 'typescript';
import { placeholdersOf } from './placeholders';

function missingValues(message: string, values: ts.Expression | undefined): string[] {
  if (values && (!ts.isObjectLiteralExpression(values) || values.properties.some(ts.isSpreadAssignment)))
    return [];
  const given = values?.properties.map(({ name }) => name?.getText()) ?? [];
  return placeholdersOf(message).filter((name) => !given.includes(name));
}

/** Finds each `t('…')`. Lingui's own macros would need Babel, which the server and its tests do without. */
export const extractor: ExtractorType = {
  match: (file) => /\.tsx?$/.test(file),
  extract(file, code, onMessage) {
    const source = ts.createSourceFile(file, code, ts.ScriptTarget.Latest, true);
    const visit = (node: ts.Node): void => {
      if (ts.isCallExpression(node) && ts.isIdentifier(node.expression) && node.expression.text === 't') {
        const [message, values] = node.arguments;
        const line = source.getLineAndCharacterOfPosition(node.getStart()).line + 1;
        if (!message || !ts.isStringLiteralLike(message))
          throw new Error(`${file}:${line}: t() takes a literal`);
        const missing = missingValues(message.text, values);
        if (missing.length > 0) throw new Error(`${file}:${line}: no value for ${missing.join(', ')}`);
        onMessage({ id: message.text, origin: [file, line] });
      }
      ts.forEachChild(node, visit);
    };
    visit(source);
  },
};
