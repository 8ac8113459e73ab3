export { RevisionScreen as default } from '../../../../../src/components/quote/RevisionScreen';
