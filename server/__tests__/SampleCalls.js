const {randomUUID} = require('crypto');

const segment = (marker, bytes) => Buffer.from([0xff, marker, 0, bytes.length + 2, ...bytes]);
const twoBytes = (value) => [Math.floor(value / 256), value % 256];
// One code, a single 0 bit, which stands for "no change" and for "end of block".
const oneCodeTable = (id) => segment(0xc4, [id, 1, ...Array(15).fill(0), 0]);

/** A plain grey JPEG that decoders accept, padded after its last block to about `bytes`. */
function greyJpeg({width = 64, height = 48, bytes = 0} = {}) {
  const blocks = Math.ceil(width / 8) * Math.ceil(height / 8);
  return Buffer.concat([
    Buffer.from([0xff, 0xd8]),
    segment(0xdb, [0, ...Array(64).fill(1)]),
    segment(0xc0, [8, ...twoBytes(height), ...twoBytes(width), 1, 1, 0x11, 0]),
    oneCodeTable(0x00),
    oneCodeTable(0x10),
    segment(0xda, [1, 1, 0, 0, 63, 0]),
    Buffer.alloc(Math.ceil(blocks / 4)),
    Buffer.alloc(bytes, 'filler that varies as compressed data does'),
    Buffer.from([0xff, 0xd9]),
  ]);
}

const subscriber = () => ({
  installId: randomUUID(),
  entitlement: {isPro: true, plan: 'yearly', expiresAt: '2999-01-01T00:00:00.000Z'},
});

const sampleScan = (changes) => ({...subscriber(), eye: 'left', frame: greyJpeg().toString('base64'), ...changes});

const sampleQuestion = (changes) => ({
  ...subscriber(),
  results: ['2026-03-01 acuity: right 20/40, left 20/25'],
  messages: [],
  text: 'Why are my eyes tired?',
  ...changes,
});

module.exports = {greyJpeg, sampleQuestion, sampleScan};
