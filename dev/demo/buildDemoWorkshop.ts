import { v4 as createUuid } from 'uuid';

import { createFileCatalog } from '../createCatalog';
import type { ExpandedSystem } from '../library/loadLibrary';
import type { WorkshopData } from './buildProject';
import { addDemoPrices, DEMO_SETTINGS } from './demoCatalog';

/** Returns the demo workshop with one priced library system, without a server. */
export function buildDemoWorkshop({ file, modelIdsByKey }: ExpandedSystem): WorkshopData {
  return {
    workshop: { id: createUuid(), ...DEMO_SETTINGS },
    catalog: createFileCatalog(addDemoPrices(file)),
    modelIdsByKey,
  };
}
