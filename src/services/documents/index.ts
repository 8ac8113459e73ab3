export { formatTimestamp } from './locale';
export { listOrderKinds, type OrderKind } from './orderKinds';
export { renderOrderText } from './orderText';
export { buildOrdersInput, buildProductionInput, type ProductionSource } from './productionInputs';
export { buildQuoteRevision } from './quoteRevision';
export { listQuoteTotalRows } from './quoteTotalRows';
export { renderDocument, type RenderedDocument } from './renderDocument';
export {
  DOCUMENT_KINDS,
  type DocumentInput,
  type DocumentKind,
  type OrdersInput,
  type QuoteInput,
} from './types';
