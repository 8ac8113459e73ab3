export { ProjectPricesScreen as default } from '../../../../src/components/projects/ProjectPricesScreen';
