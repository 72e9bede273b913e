const {spawn, spawnSync} = require('child_process');
const {once} = require('events');
const {readRelaySettings} = require('../RelaySettings');
const {postJson, startRig} = require('./RelayRig');
const {sampleQuestion, sampleScan} = require('./SampleCalls');

const ENTRY = require.resolve('..');
const runWith = (env) => spawnSync(process.execPath, [ENTRY], {env, encoding: 'utf8', timeout: 30000});

test('by default the relay is on loopback, with no model', () => {
  expect(readRelaySettings({PORT: ''})).toEqual({
    host: '127.0.0.1',
    port: 8787,
    model: null,
    dailyCallLimit: 1000,
    allowedOrigins: [],
  });
});

test('the model address keeps its path and query', () => {
  const {model} = readRelaySettings({MODEL_URL: 'https://model.example/v1/?version=2'});
  expect(model.url.href).toBe('https://model.example/v1/chat/completions?version=2');
  expect(model.timeoutMs).toBe(60000);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['MODEL_URL', 'localhost:11434'],
  ['MODEL_URL', 'https://me:secret@model.example'],
  ['MODEL_KEY', 'a\nsecret'],
  ['MODEL_TIMEOUT_MS', '60s'],
  ['MODEL_TIMEOUT_MS', '0'],
  ['DAILY_CALL_LIMIT', '1.5'],
  ['DAILY_CALL_LIMIT', 'Infinity'],
  ['ALLOWED_ORIGINS', '*'],
  ['ALLOWED_ORIGINS', 'https://*.eyes.example'],
  ['ALLOWED_ORIGINS', 'https://eyes.example/app'],
])('%s=%j is refused by name', (name, value) => {
  expect(() => readRelaySettings({[name]: value})).toThrow(name);
  expect(() => readRelaySettings({[name]: value})).not.toThrow('secret');
});

test('a bad setting or a taken port stops the process with one line', async () => {
  const {url} = await startRig();
  for (const PORT of ['eighty', new URL(url).port]) {
    expect(runWith({PORT})).toMatchObject({status: 1, stderr: expect.stringMatching(/^.*PORT.*\n$/)});
  }
});

test('the process prints its address, and neither prints nor returns an image, text or key', async () => {
  const {model} = await startRig();
  const relay = spawn(process.execPath, [ENTRY], {env: {PORT: '0', MODEL_URL: model.url, MODEL_KEY: 'private-key'}});
  const closed = once(relay, 'close');
  let output = '';
  [relay.stdout, relay.stderr].forEach((stream) => stream.on('data', (text) => (output += text)));
  const scan = sampleScan();
  const question = sampleQuestion({text: 'private question'});
  const replies = [];
  try {
    await once(relay.stdout, 'data');
    const [url] = output.match(/http:\/\/127\.0\.0\.1:\d+/);
    expect((await postJson(`${url}/coach`, question)).status).toBe(200);
    for (const status of [401, 200]) {
      model.answerWith((request, response) => response.writeHead(status).end(`private ${JSON.stringify(request)}`));
      replies.push(await postJson(`${url}/scan`, scan), await postJson(`${url}/coach`, question));
    }
    replies.push(await postJson(`${url}/coach`, 'private, and not JSON'));
  } finally {
    relay.kill();
    await closed;
  }

  expect(replies.map(({status}) => status)).toEqual([502, 502, 502, 502, 400]);
  expect(output).toContain('/scan model_failed: The model server answered 401.');
  for (const secret of ['private', scan.frame.slice(0, 20), scan.installId]) {
    expect(output + JSON.stringify(replies)).not.toContain(secret);
  }
});
