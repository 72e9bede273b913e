import {useTextScale} from '../device/TextScale';

/** True once text is too large for side-by-side layouts on a phone. */
export const useLargeText = () => useTextScale() > 1.3;
