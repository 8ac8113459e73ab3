export { PricingSettingsScreen as default } from '../../../src/components/settings/PricingSettingsScreen';
