import type { Language, Project } from '../services/api/records';
import type { ProfilePlan } from '../services/calculation/planning';
import {
  buildOrdersInput,
  buildProductionInput,
  buildQuoteRevision,
  type DocumentKind,
  type OrderKind,
  type ProductionSource,
  renderOrderText,
} from '../services/documents';
import { type DocumentFile, type ExportStep, useDocumentFile } from './useDocumentFile';
import { useEdits } from './useEdits';
import type { ProjectPricing } from './useProjectPricing';
import { useServices } from './useServices';
import { useWorkshop } from './useWorkshop';

/** `plans` must be up to date for every document but the quote. */
export interface ExportSource extends ProjectPricing {
  project: Project;
  plans: readonly ProfilePlan[];
}

export interface ProjectExport {
  step: ExportStep | null;
  /** For a document with a quote, it resolves only once the quote's revision is stored. */
  exportDocument: (kind: DocumentKind, source: ExportSource) => Promise<DocumentFile>;
  shareOrderText: (kind: OrderKind, source: ExportSource) => Promise<void>;
}

export function useProjectExport(language: Language): ProjectExport {
  const workshop = useWorkshop();
  const { saveQuoteRevision } = useEdits();
  const { createId, getTimeMs, files } = useServices();
  const { step, loadQuote, createFile } = useDocumentFile();

  function getProductionSource({ project, pricing, plans }: ExportSource): ProductionSource {
    const doors = pricing.lines.map(({ door }) => door);
    return { workshop, project, doors, plans, exportedAt: new Date(getTimeMs()).toISOString() };
  }

  async function exportDocument(
    kind: DocumentKind,
    exportSource: ExportSource,
  ): Promise<DocumentFile> {
    const source = getProductionSource(exportSource);
    if (kind === 'orders') return createFile({ kind, orders: buildOrdersInput(source) }, language);
    if (kind === 'production')
      return createFile({ kind, production: buildProductionInput(source) }, language);

    const { project, pricing, totals } = exportSource;
    if (!totals) throw new Error(`totals is null, so the document ${kind} cannot be exported`);
    const revision = buildQuoteRevision({
      id: createId(),
      createdAt: source.exportedAt,
      language,
      workshop,
      project,
      lines: pricing.lines,
      totals,
    });
    const quote = await loadQuote(revision);
    const file = await createFile(
      kind === 'quote'
        ? { kind, quote }
        : { kind, quote, production: buildProductionInput(source) },
      language,
    );
    await saveQuoteRevision(revision);
    return file;
  }

  return {
    step,
    exportDocument,
    shareOrderText: (kind, source) =>
      files.shareText(
        renderOrderText(buildOrdersInput(getProductionSource(source)), kind, language),
      ),
  };
}
