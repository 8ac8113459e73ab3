export { ProjectScreen as default } from '../../../../src/components/projects/ProjectScreen';
