import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCatalog } from '../../hooks/useCatalog';
import { useMissingPrices } from '../../hooks/useMissingPrices';
import { createBlankPriceTexts, createPricesSchema } from '../../services/library/importForm';
import type { PricedRecords } from '../../services/library/missingPrices';
import {
  Button,
  EmptyState,
  Screen,
  useGoBack,
  useToast,
  useUnsavedChangesGuard,
  useZodForm,
} from '../ui';
import { PriceFields } from './PriceFields';

interface MissingPricesFormProps {
  records: PricedRecords;
  subtitle: string | undefined;
  /** Leaves the form after a save. */
  onSaved: () => void;
}

/** Asks for every price and weight that `records` lack. */
export function MissingPricesForm({
  records,
  subtitle,
  onSaved,
}: MissingPricesFormProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const goBack = useGoBack('/catalog');
  const { systems } = useCatalog();
  const { prices, savePrices } = useMissingPrices(records);
  const [schema] = useState(() => z.object({ prices: createPricesSchema(prices) }));
  const form = useZodForm(schema, { prices: createBlankPriceTexts(prices) });
  const { allowLeave } = useUnsavedChangesGuard(form.formState.isDirty);

  const submitPrices = form.handleSubmit(async (values) => {
    if (!form.formState.isDirty) return goBack();
    await savePrices(values.prices);
    toast.show({ message: t('common.saved'), tone: 'success' });
    allowLeave();
    onSaved();
  });

  const isComplete = prices.length === 0;
  return (
    <Screen
      title={t('library.prices.title')}
      subtitle={subtitle}
      backHref="/catalog"
      footer={!isComplete && <Button label={t('common.save')} onPress={submitPrices} />}
    >
      {isComplete ? (
        <EmptyState
          icon={CircleCheck}
          title={t('library.prices.completeTitle')}
          message={t('library.prices.completeMessage')}
          action={{ label: t('common.goBack'), variant: 'secondary', onPress: goBack }}
        />
      ) : (
        <PriceFields form={form} prices={prices} systems={systems} />
      )}
    </Screen>
  );
}
