export { DOCUMENT_KINDS, type DocumentKind, hasCutSizes, hasQuote } from './documentKinds';
export { formatTimestamp } from './locale';
export { listOrderKinds, type OrderKind } from './orderKinds';
export { renderOrderText } from './orderText';
export {
  buildOrderItems,
  buildOrdersInput,
  buildProductionInput,
  type ProductionSource,
} from './productionInputs';
export { buildQuoteRevision } from './quoteRevision';
export { listQuoteTotalRows } from './quoteTotalRows';
export { renderDocument } from './renderDocument';
export type { DocumentInput, QuoteInput } from './types';
