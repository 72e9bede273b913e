export {PLATE_SIZE} from './DotField';
export {drawPlate} from './PlateDrawing';
export {PLATE_GROUND} from './PlatePalette';
export {planPlates} from './PlatePlans';
