import dayjs from 'dayjs';

import type {
  Language,
  ProjectInput,
  QuoteLine,
  QuoteRevisionInput,
  WorkshopInput,
} from '../api/records';
import { getGlassLabel } from '../calculation/door';
import { getLineAreaM2, type PricedLine, type ProjectTotals } from '../calculation/pricing';
import { MAX_NAME_LENGTH } from '../limits';

const NUMBER_SUFFIX_LENGTH = 4;

function buildQuoteLine({ door, price, amount }: PricedLine): QuoteLine {
  if (price === null || amount === null) {
    throw new Error(`lines holds door ${door.id}, which has no price`);
  }
  const { modelName, systemName, accessorySetName, glassTypes } = door.snapshot;
  return {
    label: door.label,
    modelName,
    systemName,
    color: door.color,
    glassNames: glassTypes
      .filter(({ id }) => door.panes.some((pane) => pane.glassTypeId === id))
      .map((glassType) => getGlassLabel(glassType).slice(0, MAX_NAME_LENGTH)),
    accessorySetName,
    elevation: door.elevation,
    qty: door.qty,
    areaM2: getLineAreaM2(door),
    unitPrice: price,
    amount,
  };
}

/** Copies what the client may see, field by field, so that no cost or cut size is stored with it. */
export function buildQuoteRevision(input: {
  id: string;
  createdAt: string;
  language: Language;
  workshop: WorkshopInput;
  project: ProjectInput;
  lines: readonly PricedLine[];
  totals: ProjectTotals;
}): QuoteRevisionInput {
  const { id, createdAt, language, project, totals } = input;
  const { name, address, phone, bankDetails, quoteTerms, quoteValidityDays, logoUri } =
    input.workshop;
  const suffix = id.slice(-NUMBER_SUFFIX_LENGTH).toUpperCase();
  return {
    id,
    projectId: project.id,
    number: `${dayjs(createdAt).format('YYMMDD')}-${suffix}`,
    language,
    createdAt,
    content: {
      workshop: { name, address, phone, bankDetails, quoteTerms, quoteValidityDays, logoUri },
      projectName: project.name,
      client: project.client,
      clientPhone: project.clientPhone,
      site: project.note,
      lines: input.lines.map(buildQuoteLine),
      subtotal: totals.subtotal,
      extraCharges: project.extraCharges,
      discountAmount: totals.discountAmount,
      vatPct: totals.vatPct,
      vatAmount: totals.vatAmount,
      total: totals.total,
    },
  };
}
