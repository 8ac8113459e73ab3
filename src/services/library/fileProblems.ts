import { z } from 'zod';

import type { FormulaError } from '../calculation/formula';

/** Why a file cannot be imported. */
export type FileProblem =
  | { code: 'tooLarge' | 'notJson' | 'notSystemFile' }
  | { code: 'unsupportedVersion'; version: number }
  | { code: 'invalidField'; path: string; recordName: string | null; reason: FieldReason }
  | { code: 'duplicateName'; recordName: string; name: string }
  | { code: 'formula'; recordName: string; formulaName: string; error: FormulaError };

export type FieldReason =
  'missing' | 'duplicate' | 'unknownReference' | 'outOfRange' | 'tooLong' | 'invalid';

const REASONS_BY_ERROR_CODE: Record<string, FieldReason> = {
  required: 'missing',
  null: 'missing',
  blank: 'missing',
  duplicate: 'duplicate',
  unknown_reference: 'unknownReference',
  min_value: 'outOfRange',
  max_value: 'outOfRange',
  amount_limit: 'outOfRange',
  max_length: 'tooLong',
  rule_limit: 'tooLong',
  formula_too_long: 'tooLong',
  formula_too_deep: 'tooLong',
};

export class SystemFileError extends Error {
  readonly problem: FileProblem;

  constructor(problem: FileProblem) {
    super(`The system file was refused with ${problem.code}.`);
    this.name = 'SystemFileError';
    this.problem = problem;
  }
}

const namedRecordSchema = z.object({ name: z.string() });

/** Describes the first of the server's field errors, whose paths are relative to `content`. */
export function findFieldProblem(
  content: Readonly<Record<string, unknown>>,
  fields: Readonly<Record<string, string[]>>,
): FileProblem | null {
  const [firstError] = Object.entries(fields);
  if (!firstError) return null;
  const [path, [errorCode = '']] = firstError;
  const [kind = '', index] = path.split('.');
  const records = content[kind];
  const record: unknown = Array.isArray(records) ? records[Number(index)] : records;
  return {
    code: 'invalidField',
    path,
    recordName: namedRecordSchema.safeParse(record).data?.name || null,
    reason: REASONS_BY_ERROR_CODE[errorCode] ?? 'invalid',
  };
}
