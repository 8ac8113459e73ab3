import type { DoorModelInput, ProfileInput, ProfileSystemInput } from '../api/records';
import type { Catalog } from '../calculation/catalog';
import { listSystemRecords } from './listing';

export function duplicateModel(model: DoorModelInput, createId: () => string): DoorModelInput {
  return {
    ...model,
    id: createId(),
    rules: model.rules.map((rule) => ({ ...rule, id: createId() })),
  };
}

interface SystemRecords {
  system: ProfileSystemInput;
  profiles: ProfileInput[];
  models: DoorModelInput[];
}

/** Copies a system with its profiles and models. Glass and accessories stay shared. */
export function duplicateSystem(
  original: ProfileSystemInput,
  catalog: Catalog,
  createId: () => string,
): SystemRecords {
  const system = { ...original, id: createId(), active: true };
  const profilesByOriginalId = new Map<string | null, ProfileInput>(
    listSystemRecords(catalog.profiles, original.id).map((profile) => [
      profile.id,
      { ...profile, id: createId(), systemId: system.id },
    ]),
  );
  const models = listSystemRecords(catalog.models, original.id).map((model) => {
    const rules = model.rules.map((rule) => ({
      ...rule,
      refId: profilesByOriginalId.get(rule.refId)?.id ?? rule.refId,
    }));
    return duplicateModel({ ...model, systemId: system.id, rules }, createId);
  });
  return { system, profiles: [...profilesByOriginalId.values()], models };
}
