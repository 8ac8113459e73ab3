import { NIL, v5 as createNameBasedUuid } from 'uuid';

import type { ModelFormulas, SystemConstants } from './modelScope';
import { getSizeExpressions, getUsedConstants } from './usedConstants';

/** Catalog records are immutable, so the same two objects always have the same digest. */
const digestCache = new WeakMap<ModelFormulas, { system: SystemConstants; digest: string }>();

/** Doors store the digest: changing this serialization makes every stored door stale. */
function serializeFormulas(model: ModelFormulas, system: SystemConstants): string {
  const { opening, hasMidrail, transomSplitExpr, transomMullionExprs } = model.layout;
  return JSON.stringify([
    model.panels,
    [opening, hasMidrail, transomSplitExpr, transomMullionExprs],
    model.parameters.map(({ name, defaultExpr }) => [name, defaultExpr]),
    model.variables.map(({ name, expr }) => [name, expr]),
    model.rules.map((rule) => [
      [rule.kind, rule.refId, rule.partName, rule.startAngle, rule.endAngle, rule.countExpr],
      getSizeExpressions(rule),
    ]),
    getUsedConstants(model, system).map(({ name, value }) => [name, value]),
  ]);
}

/** A hash of the model's formulas and of the constants that they use. */
export function getFormulaDigest(model: ModelFormulas, system: SystemConstants): string {
  const cachedEntry = digestCache.get(model);
  if (cachedEntry?.system === system) return cachedEntry.digest;
  const digest = createNameBasedUuid(serializeFormulas(model, system), NIL);
  digestCache.set(model, { system, digest });
  return digest;
}
