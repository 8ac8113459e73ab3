import { Fraction, toFraction } from '../../../utils';
import type { DoorInput } from '../../api/records';

export interface AccessoryMaterial {
  key: string;
  name: string;
  unit: string;
  quantity: number;
}

export type FittedDoor = Pick<DoorInput, 'qty' | 'accessories'>;

/** Sums by accessory and unit, so that quantities stored before a change of unit stay apart. */
export function summarizeAccessories(doors: readonly FittedDoor[]): AccessoryMaterial[] {
  const totals = new Map<string, { name: string; unit: string; quantity: Fraction }>();
  for (const door of doors) {
    for (const { accessoryId, name, unit, quantity } of door.accessories) {
      const key = `${accessoryId}/${unit}`;
      const total = totals.get(key) ?? { name, unit, quantity: new Fraction(0) };
      total.quantity = total.quantity.add(toFraction(quantity).mul(door.qty));
      totals.set(key, total);
    }
  }
  return Array.from(totals, ([key, total]) => ({
    ...total,
    key,
    quantity: total.quantity.valueOf(),
  }));
}
