import { useState } from 'react';

import {
  fillPrices,
  listMissingPrices,
  selectPricedRecords,
  type MissingPrice,
  type PriceValues,
} from '../services/library/missingPrices';
import { useCatalog } from './useCatalog';
import { useEdits, type RecordEdit } from './useEdits';

const PRICED_KINDS = ['profiles', 'glassTypes', 'accessories'] as const;

/** `prices` is the list as it was on mount. Saving fills the records as they are by then. */
export function useMissingPrices(systemId?: string): {
  prices: MissingPrice[];
  savePrices: (values: PriceValues) => Promise<void>;
} {
  const catalog = useCatalog();
  const { saveRecords } = useEdits();
  const [prices] = useState(() => listMissingPrices(selectPricedRecords(catalog, systemId)));

  async function savePrices(values: PriceValues): Promise<void> {
    const records = fillPrices(selectPricedRecords(catalog, systemId), values);
    const edits = PRICED_KINDS.flatMap((kind) =>
      records[kind].flatMap((record) => {
        const storedRecord = catalog[kind][record.id];
        if (!storedRecord || record === storedRecord) return [];
        return [{ kind, record, baseRevision: storedRecord.revision } as RecordEdit];
      }),
    );
    if (edits.length > 0) await saveRecords(edits);
  }

  return { prices, savePrices };
}
