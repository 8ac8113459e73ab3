export { WorkshopSetupScreen as default } from '../src/components/auth/WorkshopSetupScreen';
