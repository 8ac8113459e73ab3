export { ModelPickerScreen as default } from '../../../../src/components/doors/ModelPickerScreen';
