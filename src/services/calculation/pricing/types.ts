import type { CalculatedDoor } from '../door';

/** A catalog value that a door needs and that its snapshot lacks. */
export interface MissingPrice {
  kind: 'profilePrice' | 'profileWeight' | 'glassPrice' | 'accessoryPrice';
  /** The id of the profile, glass type or accessory. */
  id: string;
  name: string;
}

/** Whole VND. A component is null while one of its prices is missing. */
export interface CostComponents {
  profiles: number | null;
  glass: number | null;
  accessories: number | null;
  labour: number;
}

/** `components`, `cost` and `price` are those of one set. */
export interface DoorPricing {
  components: CostComponents;
  cost: number | null;
  /** The price override if the door has one, else the cost plus the margin. */
  price: number | null;
  /** `price` × `qty`. */
  amount: number | null;
  missingPrices: MissingPrice[];
  isBelowCost: boolean;
  /** An amount is above `MAX_AMOUNT_VND`, and is therefore null. */
  isOverLimit: boolean;
}

export interface PricedLine<TDoor extends CalculatedDoor = CalculatedDoor> extends DoorPricing {
  door: TDoor;
}

/** `components`, `cost` and `subtotal` are sums over every set of every line. */
export interface PricedDoors<TDoor extends CalculatedDoor = CalculatedDoor> {
  /** In the order of the given doors. */
  lines: PricedLine<TDoor>[];
  components: CostComponents;
  cost: number | null;
  subtotal: number | null;
  /** Each missing value once. */
  missingPrices: MissingPrice[];
  isOverLimit: boolean;
}
