import type { Door, PriceOverride, Project, ProjectInput } from '../services/api/records';
import { useEdits } from './useEdits';
import { useServices } from './useServices';

type QuoteTerms = Pick<ProjectInput, 'marginPct' | 'vatOn' | 'discount' | 'extraCharges'>;

/**
 * Each edit changes its own fields on the record as it is now. `baseRevision` is the record's
 * revision when the form opened.
 */
interface QuoteEdits {
  saveTerms: (project: Project, terms: Partial<QuoteTerms>, baseRevision: number) => Promise<void>;
  /** Keeps each door's stored result, so a new price never changes a cut length. */
  savePriceOverride: (
    doors: readonly { door: Door; baseRevision: number }[],
    priceOverride: PriceOverride | null,
  ) => Promise<void>;
}

export function useQuoteEdits(): QuoteEdits {
  const { saveRecords } = useEdits();
  const { playSuccessHaptic } = useServices();
  return {
    async saveTerms(project, terms, baseRevision) {
      await saveRecords([{ kind: 'projects', record: { ...project, ...terms }, baseRevision }]);
      playSuccessHaptic();
    },
    async savePriceOverride(doors, priceOverride) {
      await saveRecords(
        doors.map(({ door, baseRevision }) => ({
          kind: 'doors',
          record: { ...door, priceOverride },
          baseRevision,
        })),
      );
      playSuccessHaptic();
    },
  };
}
