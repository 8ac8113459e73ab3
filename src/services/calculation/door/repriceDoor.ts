import type { DoorResult, DoorSpec } from '../../api/records';
import { createSnapshot, describeAccessories, findModelRecords } from './catalogValues';
import type { CalculatedDoor, CalculationContext } from './types';

interface RepriceInput extends CalculationContext {
  door: CalculatedDoor;
  /** The door with another glass type, color, accessory set or hinge side. */
  spec?: DoorSpec;
}

/**
 * Refreshes a door's prices and names and keeps its stored lengths. It records them as kept against
 * the current formulas, so they are not stale until the formulas change again.
 */
export function repriceDoor({ door, spec = door, catalog, workshop }: RepriceInput): DoorResult {
  const { parts, elevation, snapshot: stored } = door;
  const records = findModelRecords(catalog, door.modelId);
  if (!records) {
    return { parts, panes: door.panes, accessories: door.accessories, elevation, snapshot: stored };
  }

  const panes = door.panes.map((pane) => {
    const hasOwnGlass =
      pane.glassTypeId !== door.glassTypeId ||
      records.model.rules.some(
        (rule) => rule.kind === 'glass' && rule.partName === pane.partName && rule.refId !== null,
      );
    return hasOwnGlass ? pane : { ...pane, glassTypeId: spec.glassTypeId };
  });
  const contents = { parts, panes };
  const current = createSnapshot({ ...records, spec, contents, catalog, workshop, stored });
  // The stored accessories are the model's plus the old set's, so the old set is subtracted.
  const accessoryItems = [
    ...door.accessories,
    ...stored.accessorySetItems.map((item) => ({ ...item, quantity: -item.quantity })),
    ...current.accessorySetItems,
  ];
  return {
    ...contents,
    accessories: describeAccessories(accessoryItems, catalog, door.accessories),
    elevation: { ...elevation, hingeSide: spec.hingeSide },
    snapshot: {
      ...current,
      formulaDigest: stored.formulaDigest,
      keptFormulaDigest:
        current.formulaDigest === stored.formulaDigest ? null : current.formulaDigest,
    },
  };
}

/** Makes kept lengths stale again. They were kept for one door's cut pieces, not for its copies. */
export function releaseKeptLengths<T extends DoorResult>(door: T): T {
  return { ...door, snapshot: { ...door.snapshot, keptFormulaDigest: null } };
}
