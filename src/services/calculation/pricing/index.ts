export { calculatePrice, calculateVat, sumAmounts } from './amounts';
export {
  type BarUsages,
  collectBarDemands,
  listProfilesPricedPerBar,
  planBarUsages,
} from './barShares';
export { getBilledAreaM2, getLineAreaM2 } from './billedArea';
export { isMissingFromCatalog } from './missingPrices';
export { calculateSetPrice, estimateDoorPrice } from './priceDoor';
export { priceDoors, priceLine, sumLines } from './priceDoors';
export { calculateBarCost } from './profilePrice';
export {
  calculateMarkupPct,
  calculateProfit,
  calculateProfitAfterPurchase,
  calculateSetProfit,
} from './profit';
export { calculateProjectTotals, type ProjectTotals } from './totals';
export type { CostComponents, DoorPricing, MissingPrice, PricedDoors, PricedLine } from './types';
