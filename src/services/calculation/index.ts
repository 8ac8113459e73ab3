export { optimizeCuts } from './cutting';
export { calculateDoor, findStaleDoors } from './door';
export { evaluateLengthMm } from './formula';
export { calculatePrice, calculateVat } from './pricing';
