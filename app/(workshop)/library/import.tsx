export { FileImportScreen as default } from '../../../src/components/library/FileImportScreen';
