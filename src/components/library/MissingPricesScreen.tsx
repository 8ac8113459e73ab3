import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useCatalog } from '../../hooks/useCatalog';
import { selectPricedRecords } from '../../services/library/missingPrices';
import { useGoBack } from '../ui';
import { MissingPricesForm } from './MissingPricesForm';

export function MissingPricesScreen(): ReactElement {
  const goBack = useGoBack('/catalog');
  const { systemId } = useLocalSearchParams<{ systemId?: string }>();
  const catalog = useCatalog();
  return (
    <MissingPricesForm
      records={selectPricedRecords(catalog, systemId)}
      subtitle={catalog.systems[systemId ?? '']?.name}
      onSaved={goBack}
    />
  );
}
