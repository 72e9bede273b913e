const {buildRelay} = require('../Relay');
const {readRelaySettings} = require('../RelaySettings');
const {startStandInModel} = require('./StandInModel');

const running = [];

afterEach(() => Promise.all(running.splice(0).map((stop) => stop())));

async function postJson(url, body, options) {
  const response = await fetch(url, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: typeof body === 'string' ? body : JSON.stringify(body),
    ...options,
  });
  return {status: response.status, body: await response.json()};
}

/** A relay and its stand-in model on loopback, both stopped when the test ends. */
async function startRig(environment) {
  const model = await startStandInModel();
  const clock = {time: Date.parse('2026-03-01T12:00:00Z')};
  const logged = [];
  const relay = buildRelay(readRelaySettings({MODEL_URL: model.url, ...environment}), {
    now: () => clock.time,
    log: (line) => logged.push(line),
  });
  const url = await relay.listen({host: '127.0.0.1', port: 0});
  running.push(model.close, () => {
    relay.server.closeAllConnections();
    return relay.close();
  });
  return {url, model, clock, logged, post: (path, body, options) => postJson(url + path, body, options)};
}

const refusal = (status, errorCode, cause = /\w/) => ({
  status,
  body: {errorCode, message: expect.stringMatching(cause)},
});

module.exports = {postJson, refusal, startRig};
