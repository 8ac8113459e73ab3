export { SystemDetailScreen as default } from '../../../../src/components/catalog/SystemDetailScreen';
