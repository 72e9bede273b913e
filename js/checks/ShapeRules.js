import {EYES} from './EyeNames';

// Plain predicates rather than a schema library: years of results pass through them on a phone with no JIT.

export const isCount = (value, most) => Number.isInteger(value) && value >= 0 && value <= most;

export const isText = (value) => typeof value === 'string';

export const isListOf = (value, isItem, length = value?.length) =>
  Array.isArray(value) && value.length === length && value.every(isItem);

export const isEyeList = (eyes, isEye) =>
  isListOf(eyes, (entry) => EYES.includes(entry.eye) && isEye(entry)) && eyes.length > 0;
