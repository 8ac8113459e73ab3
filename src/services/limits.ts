/** Input limits. The server enforces the same values in `server/config/limits.py`. */
export const MIN_DOOR_SIZE_MM = 200;
export const MAX_DOOR_SIZE_MM = 6000;
export const MAX_DOOR_QUANTITY = 999;
export const MAX_DOORS_PER_PROJECT = 2000;
export const MAX_PIECES_PER_PROJECT = 200_000;
export const MAX_RULES_PER_MODEL = 200;
export const MAX_PANELS_PER_MODEL = 12;
export const MAX_FORMULA_LENGTH = 500;
export const MAX_FORMULA_DEPTH = 32;
export const MAX_REQUEST_BYTES = 5 * 1024 * 1024;
export const MAX_AMOUNT_VND = 1e15;
export const MAX_STOCK_LENGTH_MM = 12_000;
export const MAX_KERF_MM = 50;
export const MAX_END_TRIM_MM = 500;
/** Applies to margins, color surcharges and waste. VAT and discounts stop at 100. */
export const MAX_MARKUP_PCT = 1000;
export const MAX_PERCENT_DECIMALS = 2;
/** Applies to weights, constants, glass thicknesses and accessory quantities. */
export const MAX_MEASURE_DECIMALS = 3;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MIN_PASSWORD_LENGTH = 8;
