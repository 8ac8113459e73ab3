export { LibrarySystemScreen as default } from '../../../src/components/library/LibrarySystemScreen';
