import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import type { Language } from '../services/api/records';
import { createI18n, getDefaultLanguage } from '../services/i18n/i18n';
import { useServices } from './useServices';

const LANGUAGE_STORAGE_KEY = 'device.v1.language';

/** Renders `children` once the language that the user last chose has been read. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const { storage, getLanguageCode } = useServices();
  const [i18n] = useState(() => createI18n(getDefaultLanguage(getLanguageCode())));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    async function restoreLanguage(): Promise<void> {
      // An unreadable preference leaves the device's language in effect.
      const language = await storage.getItem(LANGUAGE_STORAGE_KEY).catch(() => null);
      if (language) await i18n.changeLanguage(language);
      setIsRestored(true);
    }
    void restoreLanguage();
  }, [i18n, storage]);

  return <I18nextProvider i18n={i18n}>{isRestored && children}</I18nextProvider>;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'en' ? 'en' : 'vi';
}

export function useSetLanguage(): (language: Language) => Promise<void> {
  const { storage } = useServices();
  const { i18n } = useTranslation();
  return async (language) => {
    await i18n.changeLanguage(language);
    await storage.setItem(LANGUAGE_STORAGE_KEY, language);
  };
}
