import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { collectMessages, type Locale, LOCALES } from './catalog';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

function flattenMessages(node: object, prefix = ''): [key: string, texts: string[]][] {
  return Object.entries(node).flatMap(([name, value]): [string, string[]][] => {
    if (typeof value === 'string') return [[prefix + name, [value]]];
    if ('one' in value && 'other' in value) return [[prefix + name, Object.values(value)]];
    return flattenMessages(value, `${prefix}${name}.`);
  });
}

function listKeys(locale: Locale): string[] {
  return flattenMessages(collectMessages(locale)).map(([key]) => key);
}

/** Maps each key to its placeholders. `count` is left out, since a plural form may omit it. */
function listPlaceholders(locale: Locale): Record<string, Set<string>> {
  return Object.fromEntries(
    flattenMessages(collectMessages(locale)).map(([key, texts]) => [
      key,
      new Set(texts.join().match(/\{\{(?!count\})\w+\}\}/g)),
    ]),
  );
}

function readProductSource(): string {
  return ['app', 'src']
    .flatMap((directory) =>
      readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' }).map(
        (fileName) => path.join(ROOT_DIRECTORY, directory, fileName),
      ),
    )
    .filter((filePath) => /\.tsx?$/.test(filePath) && !/\.test\.|namespaces/.test(filePath))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

function listErrorCodes(): string[] {
  const schema = readFileSync(path.join(ROOT_DIRECTORY, 'src/lib/api/schema.gen.ts'), 'utf8');
  const [union] = /\bErrorCode:[^;]+;/.exec(schema)!;
  return union.match(/(?<=["'])\w+(?=["'])/g)!;
}

test.each(LOCALES)('%s has every key of en, with the same placeholders', (locale) => {
  expect(listPlaceholders(locale)).toEqual(listPlaceholders('en'));
});

test.each(LOCALES)('%s translates every error code of the contract', (locale) => {
  const keys = listKeys(locale);

  const untranslatedCodes = listErrorCodes().filter((code) => !keys.includes(`errors.${code}`));

  expect(untranslatedCodes).toEqual([]);
});

test('every key is used', () => {
  const source = readProductSource();
  const templatePrefixes = source.match(/(?<=`)\w+\.[\w.]*(?=\$\{)/g) ?? [];

  const unusedKeys = listKeys('en').filter(
    (key) =>
      !/(^|\.)errors\./.test(key) &&
      !source.includes(`'${key}'`) &&
      !source.includes(`"${key}"`) &&
      !templatePrefixes.some((prefix) => key.startsWith(prefix)),
  );

  expect(unusedKeys).toEqual([]);
});
