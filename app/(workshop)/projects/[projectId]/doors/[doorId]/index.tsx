export { DoorResultScreen as default } from '../../../../../../src/components/doors/DoorResultScreen';
