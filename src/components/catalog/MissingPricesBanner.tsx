import { router } from 'expo-router';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useCatalog } from '../../hooks/useCatalog';
import { listMissingPrices, selectPricedRecords } from '../../services/library/missingPrices';
import { Banner } from '../ui';

interface MissingPricesBannerProps {
  /** Without it, the whole catalog counts. */
  systemId?: string;
  style?: StyleProp<ViewStyle>;
}

export function MissingPricesBanner({
  systemId,
  style,
}: MissingPricesBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const count = listMissingPrices(selectPricedRecords(useCatalog(), systemId)).length;
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon={Tag}
      message={t('catalog.missingPrices', { count })}
      action={{
        label: t('catalog.fillIn'),
        onPress: () =>
          router.navigate({ pathname: '/library/prices', params: systemId ? { systemId } : {} }),
      }}
      style={style}
    />
  );
}
