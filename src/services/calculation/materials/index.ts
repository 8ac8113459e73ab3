export type { AccessoryMaterial } from './accessories';
export type { GlassMaterial, PaneMaterial } from './glass';
export { calculateWeightKg, type ProfileMaterial } from './profiles';
export { calculatePurchaseCost, calculateTotalPurchaseCost } from './purchaseCost';
export { type Materials, summarizeMaterials } from './summarizeMaterials';
