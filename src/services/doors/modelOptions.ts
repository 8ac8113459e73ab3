import type { DoorModelInput } from '../api/records';
import type { Catalog } from '../calculation/catalog';
import { findUsedNames, type ModelRecords } from '../calculation/door';

/** Which of a door's choices apply to a model. */
export interface ModelOptions {
  hasGlass: boolean;
  hasHingeSide: boolean;
  hasDirection: boolean;
}

export function getModelOptions({ model, system }: ModelRecords): ModelOptions {
  const isSideHung = model.layout.opening === 'swing' || model.layout.opening === 'casement';
  return {
    hasGlass: model.rules.some(({ kind, refId }) => kind === 'glass' && refId === null),
    hasHingeSide: isSideHung,
    hasDirection: isSideHung || findUsedNames(model, system).has('opensinward'),
  };
}

/** The models that a new door may use: active, in an active system. */
export function listActiveModels(catalog: Catalog): DoorModelInput[] {
  return Object.values(catalog.models).filter(
    (model) => model.active && catalog.systems[model.systemId]?.active,
  );
}

function listTraits({ type, panels, name, layout }: DoorModelInput): unknown[] {
  const hasTransom = layout.transomSplitExpr !== null;
  const mullionCount = layout.transomMullionExprs.length;
  return [layout.opening, type, panels, hasTransom, mullionCount, layout.hasMidrail, name];
}

/** Returns the candidate most like `model`. Earlier traits count for more than later ones. */
export function findEquivalentModel(
  model: DoorModelInput,
  candidates: readonly DoorModelInput[],
): DoorModelInput {
  let matches = candidates;
  for (const [index, trait] of listTraits(model).entries()) {
    const narrowedMatches = matches.filter((match) => listTraits(match)[index] === trait);
    if (narrowedMatches.length > 0) matches = narrowedMatches;
  }
  return matches.find(({ id }) => id === model.id) ?? matches[0] ?? model;
}
