/** Factories for the records that a project's doors lead to. They match the default door. */
import type { CutPlanInput, QuoteRevisionInput } from '../../src/services/api/records';
import { buildWorkshop, TEST_TIME } from './factories';

/** Ten identical bars, each with two pieces of 2990 mm. */
export function buildCutPlan(
  overrides: Partial<CutPlanInput> = {},
  doorId = 'door-1',
): CutPlanInput {
  const piece = {
    doorId,
    doorLabel: 'D1',
    partName: 'Jamb',
    lengthMm: 2990,
    startAngle: 45,
    endAngle: 45,
  } as const;
  return {
    id: 'plan-1',
    projectId: 'project-1',
    profileId: 'profile-1',
    color: '',
    sequence: 1,
    continuesPlanId: null,
    stockLengthMm: 6000,
    kerfMm: 5,
    endTrimMm: 0,
    bars: [{ firstBarIndex: 0, barCount: 10, pieces: [piece, piece], offcutMm: 10 }],
    oversizePieces: [],
    lowerBoundBarCount: 10,
    yieldPct: 99.67,
    createdAt: TEST_TIME,
    ...overrides,
  };
}

export function buildQuoteRevision(
  overrides: Partial<QuoteRevisionInput> = {},
): QuoteRevisionInput {
  const { name, address, phone, bankDetails, quoteTerms, quoteValidityDays, logoUri } =
    buildWorkshop();
  return {
    id: 'quote-1',
    projectId: 'project-1',
    number: '20260105-A1B2',
    language: 'vi',
    createdAt: TEST_TIME,
    content: {
      workshop: { name, address, phone, bankDetails, quoteTerms, quoteValidityDays, logoUri },
      projectName: 'Test project',
      client: '',
      clientPhone: '',
      site: '',
      lines: [],
      subtotal: 0,
      extraCharges: [],
      discountAmount: 0,
      vatPct: null,
      vatAmount: 0,
      total: 0,
    },
    ...overrides,
  };
}
