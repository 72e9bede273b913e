const {randomUUID} = require('crypto');

const FRAME_OPENING = '"frame":"';
const PLACEHOLDER = randomUUID();

/** Parses only the text around the frame. Null when it is spaced, escaped or nested in a way that needs a full parse. */
function parseAroundFrame(bytes) {
  const opening = bytes.indexOf(FRAME_OPENING);
  const start = opening + FRAME_OPENING.length;
  const end = bytes.indexOf('"', start);
  const frame = bytes.subarray(start, end);
  if (opening < 0 || end < 0 || frame.includes('\\')) {
    return null;
  }
  const body = JSON.parse(bytes.toString('utf8', 0, start) + PLACEHOLDER + bytes.toString('utf8', end));
  return body.frame === PLACEHOLDER ? {...body, frame} : null;
}

function parseWhole(bytes) {
  const body = JSON.parse(bytes);
  return typeof body?.frame === 'string' ? {...body, frame: Buffer.from(body.frame)} : body;
}

/** A scan's JSON, with the frame's base64 left as a Buffer: making a string of it would halve the relay's speed. */
const parseScanBody = (bytes) => parseAroundFrame(bytes) ?? parseWhole(bytes);

module.exports = {parseScanBody};
