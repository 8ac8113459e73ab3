import type { AccessorySetItem, CutPart, DoorSpec, Pane } from '../../api/records';
import { createSnapshot, describeAccessories, findModelRecords } from './catalogValues';
import { findOptionErrors, findOutcomeErrors, findRangeErrors } from './doorErrors';
import { evaluateModel } from './evaluateModel';
import type { RuleOutcome } from './evaluateRule';
import type { CalculationContext, DoorCalculation } from './types';

interface RuleContents {
  parts: CutPart[];
  panes: Pane[];
  accessoryItems: AccessorySetItem[];
}

function collectContents(rules: RuleOutcome[], doorGlassTypeId: string | null): RuleContents {
  const contents: RuleContents = { parts: [], panes: [], accessoryItems: [] };
  for (const outcome of rules) {
    const { kind, refId, partName, startAngle, endAngle } = outcome.rule;
    const count = outcome.count.value;
    const lengthMm = outcome.length.value;
    const widthMm = outcome.width.value;
    const heightMm = outcome.height.value;
    if (outcome.status !== 'included' || count === null) continue;
    if (kind === 'profile' && refId !== null && lengthMm !== null) {
      contents.parts.push({ profileId: refId, partName, lengthMm, startAngle, endAngle, count });
    } else if (kind === 'glass' && widthMm !== null && heightMm !== null) {
      const glassTypeId = refId ?? doorGlassTypeId;
      contents.panes.push({ glassTypeId, partName, widthMm, heightMm, count });
    } else if (kind === 'accessory' && refId !== null) {
      contents.accessoryItems.push({ accessoryId: refId, quantity: count });
    }
  }
  return contents;
}

/** Calculates the parts, panes and accessories of one door set, or reports every error at once. */
export function calculateDoor(input: CalculationContext & { spec: DoorSpec }): DoorCalculation {
  const { spec, catalog, workshop } = input;
  const records = findModelRecords(catalog, spec.modelId);
  if (!records) return { result: null, errors: [{ code: 'missingModel' }] };

  const { widthMm, heightMm, parameters, opensInward } = spec;
  const outcome = evaluateModel({ ...records, widthMm, heightMm, parameters, opensInward });
  const errors = [
    ...findRangeErrors(spec, records.model),
    ...findOutcomeErrors(outcome, records, catalog),
    ...findOptionErrors(spec, records, catalog),
  ];
  if (errors.length > 0) return { result: null, errors };

  const contents = collectContents(outcome.rules, spec.glassTypeId);
  const snapshot = createSnapshot({ ...records, spec, contents, catalog, workshop });
  const accessoryItems = [...snapshot.accessorySetItems, ...contents.accessoryItems];
  return {
    errors,
    result: {
      parts: contents.parts,
      panes: contents.panes,
      accessories: describeAccessories(accessoryItems, catalog),
      elevation: { ...outcome.elevation, hingeSide: spec.hingeSide },
      snapshot,
    },
  };
}
