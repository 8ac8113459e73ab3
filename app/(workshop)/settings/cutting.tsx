export { CuttingSettingsScreen as default } from '../../../src/components/settings/CuttingSettingsScreen';
