import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { MAIL_DIRECTORY } from './addresses';

/** Returns the text of every email that the server has sent to `email`. */
export function readMail(email: string): string {
  return readdirSync(MAIL_DIRECTORY)
    .flatMap((name) => readFileSync(path.join(MAIL_DIRECTORY, name), 'utf8').split('-'.repeat(79)))
    .filter((message) => message.includes(`To: ${email}`))
    .join('\n');
}
