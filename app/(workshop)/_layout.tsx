export { WorkshopLayout as default } from '../../src/components/app/WorkshopLayout';
