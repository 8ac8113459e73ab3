export { MissingPricesScreen as default } from '../../../src/components/library/MissingPricesScreen';
