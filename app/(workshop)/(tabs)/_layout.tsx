export { TabLayout as default } from '../../../src/components/app/TabLayout';
