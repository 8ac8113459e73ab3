import { useState } from 'react';

import {
  fillPrices,
  listMissingPrices,
  type MissingPrice,
  type PricedRecords,
  type PriceValues,
} from '../services/library/missingPrices';
import { useCatalog } from './useCatalog';
import { useEdits, type RecordEdit } from './useEdits';

const PRICED_KINDS = ['profiles', 'glassTypes', 'accessories'] as const;

/**
 * `prices` lists what `listedRecords` lacked on mount. Saving fills the whole catalog as it is by
 * then, so that a price per kg also reaches the system's unlisted profiles.
 */
export function useMissingPrices(listedRecords: PricedRecords): {
  prices: MissingPrice[];
  savePrices: (values: PriceValues) => Promise<void>;
} {
  const catalog = useCatalog();
  const { saveRecords } = useEdits();
  const [prices] = useState(() => listMissingPrices(listedRecords));

  async function savePrices(values: PriceValues): Promise<void> {
    const records = fillPrices(
      {
        profiles: Object.values(catalog.profiles),
        glassTypes: Object.values(catalog.glassTypes),
        accessories: Object.values(catalog.accessories),
      },
      values,
    );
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
