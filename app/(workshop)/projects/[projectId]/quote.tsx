export { QuoteScreen as default } from '../../../../src/components/quote/QuoteScreen';
