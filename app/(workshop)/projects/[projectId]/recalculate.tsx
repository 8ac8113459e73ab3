export { RecalculateScreen as default } from '../../../../src/components/recalculate/RecalculateScreen';
