export { NewProjectScreen as default } from '../../../src/components/projects/ProjectFormScreen';
