import { truncateText } from '../../utils';
import type { DoorSpec, ModelType } from '../api/records';
import type { Catalog } from '../calculation/catalog';
import { MAX_NAME_LENGTH } from '../limits';

/** D for cửa đi, S for cửa sổ and V for vách. Sliding models are numbered with the windows. */
const LABEL_PREFIXES: Record<ModelType, string> = {
  swing: 'D',
  sliding: 'S',
  window: 'S',
  fixed: 'V',
};
const NUMBERED_LABEL_PATTERN = /^(.*?)(\d{1,6})$/;

type LabelledDoor = Pick<DoorSpec, 'label' | 'modelId'>;

/** Counts up from `label` to the first that no door has: "T2-D09" gives "T2-D10". */
export function getNextLabel(label: string, doors: readonly LabelledDoor[]): string {
  const match = NUMBERED_LABEL_PATTERN.exec(label);
  const [, prefix = label, digits = '1'] = match ?? [];
  const separator = match ? '' : ' ';
  const usedLabels = new Set(doors.map((door) => door.label.toLowerCase()));
  for (let number = Number(digits) + 1; ; number += 1) {
    const suffix = separator + String(number).padStart(digits.length, '0');
    const candidate = truncateText(prefix, MAX_NAME_LENGTH - suffix.length) + suffix;
    if (!usedLabels.has(candidate.toLowerCase())) return candidate;
  }
}

/** Continues the numbering of the project's last door of the same kind. */
export function suggestLabel(
  modelId: string,
  doors: readonly LabelledDoor[],
  catalog: Catalog,
): string {
  const getPrefix = (id: string): string => LABEL_PREFIXES[catalog.models[id]?.type ?? 'swing'];
  const prefix = getPrefix(modelId);
  const previousDoor = [...doors]
    .reverse()
    .find((door) => getPrefix(door.modelId) === prefix && NUMBERED_LABEL_PATTERN.test(door.label));
  return getNextLabel(previousDoor?.label ?? `${prefix}0`, doors);
}
