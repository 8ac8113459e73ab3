export { EditProjectScreen as default } from '../../../../src/components/projects/ProjectFormScreen';
