import { parseArgs } from 'node:util';

import { z } from 'zod';

import { runStress } from './runStress';

const USAGE = 'Usage: npm run stress:sync -- --seed N [--edits COUNT] [--server-directory PATH]';
const EXAMPLES_PER_FAILURE_TYPE = 3;

const optionsSchema = z.object({
  seed: z.coerce.number().int().default(1),
  edits: z.coerce.number().int().positive().default(1000),
  'server-directory': z.string().optional(),
});

function readOptions(): z.infer<typeof optionsSchema> {
  const text = { type: 'string' } as const;
  try {
    return optionsSchema.parse(
      parseArgs({ options: { seed: text, edits: text, 'server-directory': text } }).values,
    );
  } catch {
    console.error(USAGE);
    return process.exit(2);
  }
}

function printFailures(failures: string[]): void {
  const getType = (failure: string): string | undefined => failure.split(':')[0];
  for (const type of new Set(failures.map(getType))) {
    const failuresOfType = failures.filter((failure) => getType(failure) === type);
    console.error(`${failuresOfType.length} × ${type}`);
    for (const failure of failuresOfType.slice(0, EXAMPLES_PER_FAILURE_TYPE))
      console.error(`  ${failure}`);
  }
}

async function runCommand(): Promise<void> {
  const { seed, edits: editCount, 'server-directory': serverDirectory } = readOptions();
  const { counts, failures } = await runStress({ seed, editCount, serverDirectory });
  const summary = Object.entries(counts).map(([name, count]) => `${count} ${name}`);
  console.log(
    `Seed ${seed} ${failures.length === 0 ? 'passed' : 'FAILED'}: ${summary.join(', ')}.`,
  );
  printFailures(failures);
  process.exitCode = failures.length === 0 ? 0 : 1;
}

void runCommand();
