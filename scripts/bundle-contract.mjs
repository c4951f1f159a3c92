// Merges server/contract/*.yaml into server/openapi.yaml, the input of both code generators.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parse, stringify } from 'yaml';

const contractDirectory = new URL('../server/contract/', import.meta.url);
const outputFile = new URL('../server/openapi.yaml', import.meta.url);

/** Concatenates arrays and merges objects. A scalar defined twice with two values is an error. */
function mergeValues(target, source, path) {
  if (target === undefined || target === source) return source;
  if (Array.isArray(target)) return [...new Set([...target, ...source])];
  if (typeof target !== 'object') throw new Error(`${path} has two values: ${target}, ${source}`);
  const merged = { ...target };
  for (const [key, value] of Object.entries(source)) {
    merged[key] = mergeValues(target[key], value, `${path}/${key}`);
  }
  return merged;
}

let document = {};
for (const fileName of new Set(['core.yaml', ...readdirSync(contractDirectory).sort()])) {
  const fragment = parse(readFileSync(new URL(fileName, contractDirectory), 'utf8'));
  document = mergeValues(document, fragment, fileName);
}

const header = '# Generated from server/contract by `npm run generate`. Do not edit.\n';
writeFileSync(outputFile, header + stringify(document, { aliasDuplicateObjects: false }));
