export { CalibrationScreen as default } from '../../../../src/components/calibration/CalibrationScreen';
