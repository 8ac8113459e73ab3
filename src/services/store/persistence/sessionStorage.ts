import { z } from 'zod';

import type { Tokens } from '../../api/client';
import type { Account } from '../../api/records';
import type { Services } from '../../device/services';
import { createDocumentStorage } from './documentStorage';
import { createTaskQueue } from './taskQueue';

const TOKENS_KEY = 'tokens';
const ACCOUNT_KEY = 'account';
const DEVICE_ID_KEY = 'deviceId';

const tokensSchema = z.object({
  accountId: z.string(),
  token: z.string(),
  refreshToken: z.string(),
});
const accountSchema: z.ZodType<Account> = z.object({
  id: z.string(),
  email: z.string(),
  membership: z.object({ workshopId: z.string(), role: z.enum(['owner', 'member']) }).nullable(),
});

export interface SessionStorage {
  readSession: () => Promise<{ account: Account; tokens: Tokens } | null>;
  writeAccount: (account: Account) => Promise<void>;
  writeTokens: (tokens: Tokens) => Promise<void>;
  clearSession: () => Promise<void>;
  getDeviceId: () => Promise<string>;
}

export function createSessionStorage(services: Services): SessionStorage {
  const documents = createDocumentStorage(services.storage, 'session/');
  const secrets = createDocumentStorage(
    { ...services.secureStorage, getAllKeys: async () => [] },
    'session.',
  );
  const enqueue = createTaskQueue();

  return {
    async readSession() {
      const [account, tokens] = await Promise.all([
        documents.read(ACCOUNT_KEY, accountSchema),
        secrets.read(TOKENS_KEY, tokensSchema),
      ]);
      if (account && tokens?.accountId === account.id) return { account, tokens };
      // The iOS keychain outlives a reinstall, which removes the account.
      if (tokens) await secrets.remove([TOKENS_KEY]);
      return null;
    },
    writeAccount: (account) => enqueue(() => documents.write(ACCOUNT_KEY, account)),
    writeTokens: (tokens) => enqueue(() => secrets.write(TOKENS_KEY, tokens)),
    clearSession: () =>
      enqueue(async () => {
        await documents.remove([ACCOUNT_KEY]);
        await secrets.remove([TOKENS_KEY]);
      }),
    async getDeviceId() {
      const storedId = await documents.read(DEVICE_ID_KEY, z.string());
      if (storedId) return storedId;
      const deviceId = services.createId();
      await documents.write(DEVICE_ID_KEY, deviceId);
      return deviceId;
    },
  };
}
