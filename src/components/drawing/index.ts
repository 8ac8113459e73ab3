export { AngleIcon } from './AngleIcon';
export { BarDiagram } from './BarDiagram';
export { DoorElevation } from './DoorElevation';
