import { readData } from '../services/api/client';
import { useApi } from './useApi';
import { useLanguage } from './useLanguage';
import { useSessionActions } from './useSession';

interface PasswordActions {
  requestPasswordReset: (email: string) => Promise<void>;
  confirmPasswordReset: (body: {
    email: string;
    code: string;
    newPassword: string;
  }) => Promise<void>;
  changePassword: (body: { currentPassword: string; newPassword: string }) => Promise<void>;
}

/** A new password revokes every token, so this device adopts the session in the reply. */
export function usePasswordActions(): PasswordActions {
  const api = useApi();
  const language = useLanguage();
  const { adoptSession } = useSessionActions();
  return {
    requestPasswordReset: async (email) => {
      await api.POST('/auth/reset', { body: { email, language } });
    },
    confirmPasswordReset: async (body) =>
      adoptSession(await readData(api.POST('/auth/reset/confirm', { body }))),
    changePassword: async (body) =>
      adoptSession(await readData(api.POST('/auth/password', { body }))),
  };
}
