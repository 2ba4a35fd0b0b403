import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

function getTestDataPath(...pathParts) {
  const directory = process.env.TEST_DATA_DIRECTORY;
  if (!directory) throw new Error('TEST_DATA_DIRECTORY must name the directory of the test corpus');
  return resolve(directory, ...pathParts);
}

export function readTestFile(...pathParts) {
  return readFileSync(getTestDataPath(...pathParts));
}

export function readTestJson(...pathParts) {
  return JSON.parse(readTestFile(...pathParts));
}
