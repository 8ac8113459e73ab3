export { WorkshopDetailsScreen as default } from '../../../src/components/settings/WorkshopDetailsScreen';
