export { createFieldError, translateFieldError } from './fieldError';
export * from './fieldSchemas';
export { formatFieldNumber, parseFieldNumber, type NumberKind } from './numberKinds';
