import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useLanguage } from '../../hooks/useLanguage';
import type { DescriptionContext } from './describeRecord';

export function useDescriptionContext(): DescriptionContext {
  return { t: useTranslation().t, language: useLanguage(), catalog: useCatalog() };
}
