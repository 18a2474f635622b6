export { CalibrationScreen as default } from '@/features/kit/calibration/calibration-screen';
