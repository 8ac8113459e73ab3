import { readFileSync } from 'node:fs';
import path from 'node:path';

/** npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD. */
export function resolvePathArgument(pathArgument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', pathArgument);
}

/** Throws unless the file holds at least one record, and names the line of an invalid one. */
export function readJsonLines<T>(
  filePath: string,
  recordName: string,
  parseRecord: (value: unknown) => T,
): T[] {
  const lines = readFileSync(filePath, 'utf8').split('\n');
  const records = lines.flatMap((line, index) => {
    if (line.trim() === '') return [];
    try {
      return [parseRecord(JSON.parse(line.trim()))];
    } catch (error) {
      const cause = error instanceof Error ? error.message : String(error);
      throw new Error(`Line ${index + 1} of ${filePath} is not a ${recordName}: ${cause}`);
    }
  });
  if (records.length === 0) throw new Error(`${filePath} holds no ${recordName}.`);
  return records;
}
