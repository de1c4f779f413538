import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../..');
const DATA_DIRECTORY = join(ROOT_DIRECTORY, 'assets/data');

const readJsonFile = (path) => JSON.parse(readFileSync(path, 'utf8'));

export function readDataFile(relativePath) {
  return readJsonFile(join(DATA_DIRECTORY, relativePath));
}

/** Reads by file path, because a package's `exports` may hide its data files. */
export function readPackageFile(relativePath) {
  return readJsonFile(join(ROOT_DIRECTORY, 'node_modules', relativePath));
}

export function writeDataFile(relativePath, value) {
  const path = join(DATA_DIRECTORY, relativePath);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, `${JSON.stringify(value)}\n`);
}
