const {checkFrame} = require('../JpegFrame');
const {greyJpeg} = require('./SampleCalls');

function isAccepted(frame) {
  try {
    checkFrame(Buffer.from(frame, 'latin1'));
    return true;
  } catch {
    return false;
  }
}

const PADDED_BASE64 = /^(?:[A-Za-z0-9+/]{4})*(?:[A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/;

// The frame is copied into the model's JSON unescaped, so no other character may ever pass.
test.each([0, 1, 2])('only base64 passes, whichever character is put wherever (%i more bytes)', (extra) => {
  const frame = Buffer.concat([greyJpeg(), Buffer.alloc(12 + extra)]).toString('base64');
  const wrong = [];
  for (let code = 0; code < 0x100; code++) {
    for (let at = frame.length - 8; at < frame.length; at++) {
      const changed = frame.slice(0, at) + String.fromCharCode(code) + frame.slice(at + 1);
      if (isAccepted(changed) !== PADDED_BASE64.test(changed)) {
        wrong.push(changed.slice(-8));
      }
    }
  }
  expect(wrong).toEqual([]);
});

test('a cut frame is not completed by the one checked before it', () => {
  expect(isAccepted(greyJpeg().toString('base64'))).toBe(true);
  expect(isAccepted(greyJpeg().subarray(0, -2).toString('base64'))).toBe(false);
});

test.each([32764, 32766, 32767, 32768])('padding inside a long frame, at %i, is refused', (at) => {
  const frame = greyJpeg({bytes: 60000}).toString('base64');
  expect(isAccepted(frame)).toBe(true);
  expect(isAccepted(`${frame.slice(0, at)}=${frame.slice(at + 1)}`)).toBe(false);
});

test('fill bytes and an embedded thumbnail before the picture are stepped over', () => {
  const thumbnail = greyJpeg({width: 2000, height: 8});
  const header = Buffer.from([0xff, 0xd8, 0xff, 0xff, 0xe1, 0, thumbnail.length + 2]);
  expect(isAccepted(Buffer.concat([header, thumbnail, greyJpeg().subarray(2)]).toString('base64'))).toBe(true);
});
