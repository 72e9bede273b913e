const {Refusal} = require('./Refusal');

const MAX_SCAN_BYTES = 2 * 1024 * 1024;
const MAX_EDGE_PX = 1024;
// Short strings are far cheaper to make than one long one. A multiple of 4, as base64 needs.
const SLICE_BYTES = 32 * 1024;
const START_OF_IMAGE = 0xffd8;
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
// Baseline, extended and progressive: the kinds that phones and browsers write.
const START_OF_FRAME = [0xffc0, 0xffc1, 0xffc2];
const FRAME_HEADER_BYTES = 9;

/** Walks the header's segments to the picture's size; null unless the bytes are a whole JPEG. */
function longEdgeOf(bytes) {
  let at = 2;
  while (at + FRAME_HEADER_BYTES <= bytes.length && bytes[at] === 0xff) {
    if (START_OF_FRAME.includes(bytes.readUInt16BE(at))) {
      const isWhole = bytes.readUInt16BE(0) === START_OF_IMAGE && bytes.lastIndexOf(END_OF_IMAGE) > at;
      return isWhole ? Math.max(bytes.readUInt16BE(at + 5), bytes.readUInt16BE(at + 7)) : null;
    }
    const isFill = bytes[at + 1] === 0xff;
    at += isFill ? 1 : 2 + bytes.readUInt16BE(at + 2);
  }
  return null;
}

// Reused by every check: allocating a buffer for a large frame costs several times more than decoding it.
const scratch = Buffer.alloc(MAX_SCAN_BYTES);

/** The bytes, until the next call; null unless the buffer holds plain, padded base64. */
function decodeStrictly(base64) {
  // Node's decoder also takes - and _, and skips whatever else it cannot read, which shows in the length.
  if (base64.length % 4 !== 0 || base64.includes('-') || base64.includes('_')) {
    return null;
  }
  let length = 0;
  for (let at = 0; at < base64.length; at += SLICE_BYTES) {
    length += scratch.write(base64.toString('latin1', at, at + SLICE_BYTES), length, 'base64');
  }
  const padding = base64.toString('latin1', base64.length - 2).match(/[=]*$/)[0].length;
  return length === (base64.length / 4) * 3 - padding ? scratch.subarray(0, length) : null;
}

/** Refuses a frame that is not a Buffer of base64 holding a JPEG of the app's size. No pixel is decoded. */
function checkFrame(frame) {
  const bytes = Buffer.isBuffer(frame) && decodeStrictly(frame);
  if (!bytes) {
    throw new Refusal('bad_request', 'frame must be a JPEG as a padded base64 string, with no prefix or line breaks.');
  }
  const longEdge = longEdgeOf(bytes);
  if (!longEdge) {
    throw new Refusal('bad_request', 'frame is not a complete JPEG.');
  }
  if (longEdge > MAX_EDGE_PX) {
    throw new Refusal('too_large', `frame must be at most ${MAX_EDGE_PX} px on its long edge.`);
  }
}

module.exports = {MAX_SCAN_BYTES, checkFrame};
