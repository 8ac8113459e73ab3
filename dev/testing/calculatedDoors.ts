import type { Door, DoorModel, DoorSpec } from '../../src/services/api/records';
import { calculateDoor } from '../../src/services/calculation/door';
import {
  buildCatalog,
  buildDoor,
  buildDoorSpec,
  buildModel,
  buildRule,
  buildWorkshop,
  type CatalogRecords,
} from './factories';

/** A door calculated from `records`. It is stale in a catalog whose records differ from them. */
export function buildCalculatedDoor(
  overrides: Partial<DoorSpec> = {},
  records: CatalogRecords = {},
): Door {
  const spec = buildDoorSpec(overrides);
  const context = { catalog: buildCatalog(records), workshop: buildWorkshop() };
  const { result, errors } = calculateDoor({ spec, ...context });
  if (!result) throw new Error(`Door ${spec.label} is invalid: ${JSON.stringify(errors)}`);
  return buildDoor({ ...spec, ...result });
}

/** The default model, with `railExpr` in place of `W` as the length of its rails. */
export function buildModelWithRail(railExpr: string): DoorModel {
  const [, ...otherRules] = buildModel().rules;
  return buildModel({ rules: [buildRule({ lengthExpr: railExpr }), ...otherRules] });
}
