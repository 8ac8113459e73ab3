export { QuoteSettingsScreen as default } from '../../../src/components/settings/QuoteSettingsScreen';
