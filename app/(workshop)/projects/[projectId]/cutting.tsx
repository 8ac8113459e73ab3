export { CuttingPlanScreen as default } from '../../../../src/components/cutting/CuttingPlanScreen';
