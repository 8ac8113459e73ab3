import { randomUUID } from 'node:crypto';

import type { WorkshopSeeder } from '../../dev/demo/WorkshopSeeder';
import { buildModel, buildProfile, buildRule, buildSystem } from '../../dev/testing/factories';

/**
 * Saves the model "Fixed frame": `W` × 2 and `H` × 2 at 45°, from profile F100 in 6000 mm bars at
 * 1 kg/m and 100,000 per kg. `railExpr` replaces `W`.
 */
export async function seedFixedFrame(seeder: WorkshopSeeder, { railExpr = 'W' } = {}) {
  const system = buildSystem({ id: randomUUID() });
  const profile = buildProfile({ id: randomUUID(), systemId: system.id });
  const rules = [
    buildRule({ id: randomUUID(), refId: profile.id, lengthExpr: railExpr }),
    buildRule({ id: randomUUID(), refId: profile.id, partName: 'Jamb', lengthExpr: 'H' }),
  ];
  const model = buildModel({ id: randomUUID(), systemId: system.id, rules });
  await seeder.saveCatalog({ systems: [system], profiles: [profile], models: [model] });
  return { system, profile, model };
}
