import { resolvePathArgument } from '../commandLine';
import { loadLibrary } from './loadLibrary';
import { findDifferences, readReferenceDoors, REFERENCE_DOORS_PATH } from './referenceDoors';

/** Prints each difference, and returns whether every door matched. */
function verifyLibrary(filePath: string): boolean {
  const doors = readReferenceDoors(filePath);
  const library = loadLibrary();
  let matchCount = 0;
  for (const door of doors) {
    const differences = findDifferences(library, door);
    const title = `${door.id} ${door.systemKey} ${door.modelKey} ${door.widthMm}×${door.heightMm}`;
    console.log(`${differences.length === 0 ? 'ok  ' : 'FAIL'} ${title}`);
    differences.forEach((difference) => console.log(`       ${difference}`));
    if (differences.length === 0) matchCount += 1;
  }
  console.log(`${matchCount} of ${doors.length} doors match.`);
  return matchCount === doors.length;
}

try {
  const filePath = resolvePathArgument(process.argv[2] ?? REFERENCE_DOORS_PATH);
  process.exitCode = verifyLibrary(filePath) ? 0 : 1;
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
}
