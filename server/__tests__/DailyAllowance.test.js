const {refusal, startRig} = require('./RelayRig');
const {sampleQuestion, sampleScan} = require('./SampleCalls');

const atOnce = (count, call) => Promise.all(Array.from({length: count}, call));
const served = (replies) => replies.filter(({status}) => status === 200).length;
const failing = (_, response) => response.writeHead(500).end();

test('of 60 coach calls at once from one install, exactly 50 are served', async () => {
  const {model, post} = await startRig();
  const question = sampleQuestion();
  // The model holds every answer until all 50 places are taken.
  const waiting = [];
  model.answerWith(
    () =>
      new Promise((resolve) => {
        if (waiting.push(resolve) >= 50) {
          waiting.forEach((answer) => answer('Hello.'));
        }
      }),
  );

  const replies = await atOnce(60, () => post('/coach', question));

  expect(replies.filter(({status}) => status !== 200)).toEqual(Array(10).fill(refusal(429, 'daily_limit', /50/)));
  expect(model.requests).toHaveLength(50);
});

test('an install has 10 scans, apart from its messages and from other installs', async () => {
  const {post} = await startRig();
  const scan = sampleScan();
  expect(served(await atOnce(12, () => post('/scan', scan)))).toBe(10);

  const shouted = {...scan, installId: scan.installId.toUpperCase()};
  expect(await post('/scan', shouted)).toEqual(refusal(429, 'daily_limit', /10 scans/));
  expect((await post('/coach', sampleQuestion({installId: scan.installId}))).status).toBe(200);
  expect((await post('/scan', sampleScan())).status).toBe(200);
});

test('failed and refused calls count against neither limit', async () => {
  const {model, post} = await startRig({DAILY_CALL_LIMIT: '11'});
  const scan = sampleScan();
  for (const answer of [failing, 'not JSON']) {
    model.answerWith(answer);
    expect(served(await atOnce(15, () => post('/scan', scan)))).toBe(0);
  }

  model.answerWith({observations: ['Red.'], urgency: 'soon'});
  expect(served(await atOnce(15, () => post('/scan', scan)))).toBe(10);
  expect((await post('/scan', sampleScan())).status).toBe(200);
});

test('all installs and both routes share the cap on all calls', async () => {
  const {post} = await startRig({DAILY_CALL_LIMIT: '5'});
  expect(served(await atOnce(8, () => post('/coach', sampleQuestion())))).toBe(5);
  expect(await post('/scan', sampleScan())).toEqual(refusal(429, 'relay_busy'));
});

test('counts start again at midnight UTC, not a day after the first call', async () => {
  const {clock, post} = await startRig({DAILY_CALL_LIMIT: '10'});
  const scan = sampleScan();
  await atOnce(10, () => post('/scan', scan));

  clock.time = Date.parse('2026-03-01T23:59:59.999Z');
  expect(await post('/scan', scan)).toEqual(refusal(429, 'daily_limit'));
  clock.time += 1;
  expect(served(await atOnce(11, () => post('/scan', scan)))).toBe(10);
});

test('a call that fails after midnight frees no place in the new day', async () => {
  const {clock, model, post} = await startRig({DAILY_CALL_LIMIT: '1'});
  let todaysCall;
  model.answerWith(async (request, response) => {
    clock.time = Date.parse('2026-03-02T00:00:00Z');
    model.answerWith('Hello.');
    todaysCall = await post('/coach', sampleQuestion());
    failing(request, response);
  });

  expect((await post('/coach', sampleQuestion())).status).toBe(502);
  expect(todaysCall.status).toBe(200);
  expect(await post('/coach', sampleQuestion())).toEqual(refusal(429, 'relay_busy'));
});
