import {acuityCheck} from './Acuity';
import {amslerCheck} from './Amsler';
import {blinkCheck} from './Blink';
import {colorCheck} from './ColorPlates';
import {dryEyeCheck} from './DryEye';
import {readingCheck} from './Reading';
import {scanKind} from './Scan';

/** The eye tests, in Home's default order. docs/architecture.md describes a descriptor. */
export const CHECKS = [acuityCheck, colorCheck, amslerCheck, dryEyeCheck, readingCheck, blinkCheck];

/** Everything that leaves a session in the history, by its type. */
export const KINDS = Object.fromEntries([...CHECKS, scanKind].map((kind) => [kind.type, kind]));

export const ALL_TYPES = Object.keys(KINDS);
