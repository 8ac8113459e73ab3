import { v5 as deriveUuid } from 'uuid';

import { listReadyModels } from '../../src/services/calculation/calibration';
import type { SystemFile } from '../../src/services/library/systemFile';
import type { FakeDatabase } from '../fakeApi/FakeDatabase';
import { FakeApiError, type Routes } from '../fakeApi/http';
import type { ExpandedLibrary } from './loadLibrary';

const SAMPLE_MODEL_COUNT = 5;

/** Gives the system, its profiles and its models new ids. Supplies keep the ids of the file. */
function assignIds(file: SystemFile, systemId: string): SystemFile {
  const deriveId = (id: string): string => deriveUuid(id, systemId);
  return {
    ...file,
    system: { ...file.system, id: systemId },
    profiles: file.profiles.map((profile) => ({ ...profile, id: deriveId(profile.id), systemId })),
    models: file.models.map((model) => ({
      ...model,
      id: deriveId(model.id),
      systemId,
      rules: model.rules.map((rule) =>
        rule.kind === 'profile' && rule.refId ? { ...rule, refId: deriveId(rule.refId) } : rule,
      ),
    })),
  };
}

/** The library for the fake API. It validates no file, and matches supplies by id alone. */
export function createLibraryRoutes(database: FakeDatabase, library: ExpandedLibrary): Routes {
  function findPricedIds(token: string | null, file: SystemFile): string[] {
    const workshop = database.getWorkshop(token);
    return [
      ...file.glassTypes.filter(({ id }) => workshop.find('glassTypes', id)?.pricePerM2),
      ...file.accessories.filter(({ id }) => workshop.find('accessories', id)?.unitPrice),
    ].map(({ id }) => id);
  }

  return {
    '/library/systems': {
      get: () => ({
        systems: Object.entries(library).map(([key, { isTemplate, file }]) => ({
          key,
          isTemplate,
          name: file.system.name,
          material: file.system.material,
          modelCount: file.models.length,
          readyModelCount: listReadyModels(file).length,
          sampleModels: file.models.slice(0, SAMPLE_MODEL_COUNT),
        })),
      }),
    },
    '/library/systems/{key}': {
      get({ params, token }) {
        const system = 'key' in params ? library[String(params.key)] : undefined;
        if (!system) throw new FakeApiError(404, 'not_found');
        return { ...system, pricedIds: findPricedIds(token, system.file) };
      },
    },
    '/library/previews': {
      post: ({ body: file, token }) => ({ file, pricedIds: findPricedIds(token, file) }),
    },
    '/library/imports': {
      post({ body: { systemId, file }, token }) {
        const workshop = database.getWorkshop(token);
        if (!workshop.find('systems', systemId)) {
          const records = assignIds(file, systemId);
          const pricedIds = findPricedIds(token, file);
          const isUnpriced = ({ id }: { id: string }): boolean => !pricedIds.includes(id);
          workshop.save('systems', [records.system]);
          workshop.save('profiles', records.profiles);
          workshop.save('glassTypes', records.glassTypes.filter(isUnpriced));
          workshop.save('accessories', records.accessories.filter(isUnpriced));
          workshop.save('accessorySets', records.accessorySets);
          workshop.save('models', records.models);
        }
        return { revision: workshop.revision, systemId, recordIds: {} };
      },
    },
  };
}
