import type { Project } from '../services/api/records';
import {
  buildOrderItems,
  type DocumentKind,
  hasCutSizes,
  hasQuote,
  listOrderKinds,
  type OrderKind,
} from '../services/documents';
import { useMaterials } from './useMaterials';
import type { ExportSource } from './useProjectExport';
import { type ProjectPricing, useProjectPricing } from './useProjectPricing';
import { useStaleDoors } from './useStaleDoors';

export type ExportReadiness =
  | { status: 'checking' }
  | { status: 'staleLengths'; doorLabels: string[] }
  | { status: 'noTotal'; prices: ProjectPricing }
  | { status: 'planning'; progress: number }
  | { status: 'planningFailed'; error: unknown; retry: () => void }
  | {
      status: 'ready';
      source: ExportSource;
      /** The doors whose stale prices the document would print. */
      stalePriceCount: number;
      orderKinds: OrderKind[];
    };

/** Gives a document's source only when its sizes and prices are fit to print. */
export function useExportReadiness(project: Project, kind: DocumentKind): ExportReadiness {
  const prices = useProjectPricing(project.id);
  const staleDoors = useStaleDoors(project.id);
  const { status, progress, error, retry, plans, materials } = useMaterials(project.id);
  if (!prices || !staleDoors) return { status: 'checking' };

  const doors = prices.pricing.lines.map(({ door }) => door);
  const doorLabels = staleDoors
    .filter((stale) => stale.hasStaleLengths)
    .map(({ door }) => door.label);
  if (hasCutSizes(kind) && doorLabels.length > 0) return { status: 'staleLengths', doorLabels };
  if (hasQuote(kind) && !prices.totals) return { status: 'noTotal', prices };
  if (hasCutSizes(kind) && status === 'failed') return { status: 'planningFailed', error, retry };
  if (hasCutSizes(kind) && status !== 'ready') return { status: 'planning', progress };
  return {
    status: 'ready',
    source: { project, plans, ...prices },
    stalePriceCount: hasQuote(kind) ? staleDoors.length : 0,
    orderKinds: materials ? listOrderKinds(buildOrderItems(materials, doors)) : [],
  };
}
