export { DoorFormScreen as default } from '../../../../../../src/components/doors/DoorFormScreen';
