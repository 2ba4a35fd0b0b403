import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

export function resolveProjectPath(relativePath) {
  return path.resolve(import.meta.dirname, '../..', relativePath);
}

export async function writeGeneratedFile(relativePath, content) {
  const outputPath = resolveProjectPath(relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, content);
}
