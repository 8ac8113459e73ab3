import type { AnyInput } from '../api/kinds';

/** Returns the ids of the records that `record` refers to. */
export function getReferencedIds(record: AnyInput): string[] {
  const ids: (string | null)[] = [];
  if ('projectId' in record) ids.push(record.projectId);
  if ('systemId' in record) ids.push(record.systemId);
  if ('profileId' in record) ids.push(record.profileId, record.continuesPlanId);
  if ('planId' in record) ids.push(record.planId);
  if ('items' in record) ids.push(...record.items.map((item) => item.accessoryId));
  if ('rules' in record) {
    ids.push(record.defaultAccessorySetId, ...record.rules.map((rule) => rule.refId));
  }
  if ('modelId' in record) {
    ids.push(
      record.modelId,
      record.glassTypeId,
      record.accessorySetId,
      ...record.parts.map((part) => part.profileId),
      ...record.panes.map((pane) => pane.glassTypeId),
      ...record.accessories.map((accessory) => accessory.accessoryId),
    );
  }
  return ids.filter((id) => id !== null);
}
