export { MissingPricesNotice } from './MissingPricesNotice';
