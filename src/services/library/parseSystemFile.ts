import { z } from 'zod';

import { SystemFileError } from './fileProblems';
import { SYSTEM_FILE_FORMAT, SYSTEM_FILE_VERSION } from './systemFile';

const envelopeSchema = z.looseObject({ format: z.literal(SYSTEM_FILE_FORMAT) });

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new SystemFileError({ code: 'notJson' });
  }
}

/** Checks the format and version of a file. All else is for the server to validate. */
export function parseSystemFile(text: string): Record<string, unknown> {
  const { data: content } = envelopeSchema.safeParse(parseJson(text));
  if (!content) throw new SystemFileError({ code: 'notSystemFile' });
  const { version } = content;
  if (typeof version === 'number' && version > SYSTEM_FILE_VERSION) {
    throw new SystemFileError({ code: 'unsupportedVersion', version });
  }
  return content;
}
