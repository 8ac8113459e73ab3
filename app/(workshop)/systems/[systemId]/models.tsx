export { ModelsScreen as default } from '../../../../src/components/models/ModelsScreen';
