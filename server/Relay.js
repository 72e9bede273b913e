const cors = require('@fastify/cors');
const fastify = require('fastify');
const {coachCall} = require('./CoachCall');
const {createDailyAllowance} = require('./DailyAllowance');
const {createModelClient} = require('./ModelClient');
const {Refusal} = require('./Refusal');
const {describeSchemaError} = require('./RequestSchemas');
const {scanCall} = require('./ScanCall');

const LOOPBACK_ORIGIN = /^https?:\/\/(?:localhost|127(?:\.\d{1,3}){3}|\[::1\])(?::\d+)?$/;
const UPLOAD_TIMEOUT_MS = 60000;
// Far more than an answer needs, since a reasoning model spends its thinking from the same budget.
const MAX_ANSWER_TOKENS = 2048;

const isEntitled = (entitlement, time) =>
  entitlement?.isPro && entitlement.plan !== 'none' && time < Date.parse(entitlement.expiresAt);

function asRefusal(error, request) {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.validation) {
    return new Refusal('bad_request', describeSchemaError(error.validation[0]));
  }
  if (error.statusCode === 413) {
    return new Refusal('too_large', `The body is too large: the limit is ${request.routeOptions.bodyLimit} bytes.`);
  }
  if (error instanceof SyntaxError || error.statusCode < 500) {
    return new Refusal('bad_request', 'The body must be JSON, sent as application/json.');
  }
  return new Refusal('model_failed', `The relay met an unexpected ${error.name}.`);
}

function buildRelay(settings, {now = Date.now, log = console.error} = {}) {
  const relay = fastify({requestTimeout: UPLOAD_TIMEOUT_MS, ajv: {customOptions: {coerceTypes: false}}});
  const model = settings.model && createModelClient(settings.model);
  const modelOptions = {model: settings.model?.name, max_tokens: MAX_ANSWER_TOKENS, stream: false};
  const allCalls = createDailyAllowance({
    limit: settings.dailyCallLimit,
    errorCode: 'relay_busy',
    message: 'The relay has served all the calls it allows for today. The count starts again at midnight UTC.',
    now,
  });

  async function addRoute(scope, call) {
    const perInstall = createDailyAllowance({
      limit: call.dailyLimit,
      errorCode: 'daily_limit',
      message: `The limit is ${call.dailyLimit} ${call.noun} a day. The count starts again at midnight UTC.`,
      now,
    });
    scope.addContentTypeParser('application/json', {parseAs: 'buffer'}, async (_, bytes) => call.parseBody(bytes));
    scope.post(call.path, {bodyLimit: call.bodyLimit, schema: {body: call.bodySchema}}, async ({body}, reply) => {
      call.checkBody?.(body);
      if (!isEntitled(body.entitlement, now())) {
        throw new Refusal('no_entitlement', 'This needs an active subscription.');
      }
      if (!model) {
        throw new Refusal('not_set_up', 'This relay has no model set up.');
      }
      const askModel = async () => call.readReply(await model.ask(call.writeRequest(body, modelOptions), reply.raw));
      return perInstall.spend(body.installId.toLowerCase(), () => allCalls.spend('all', askModel));
    });
  }

  relay.register(cors, {origin: [LOOPBACK_ORIGIN, ...settings.allowedOrigins], methods: ['POST'], maxAge: 600});
  relay.addHook('onClose', async () => model?.close());
  relay.setNotFoundHandler((request, reply) => {
    reply.code(404).send({errorCode: 'bad_request', message: 'The relay answers POST /scan and POST /coach.'});
  });
  relay.setErrorHandler((error, request, reply) => {
    const {status, errorCode, message} = asRefusal(error, request);
    if (status >= 500) {
      log(`${new Date(now()).toISOString()} ${request.routeOptions.url} ${errorCode}: ${message}`);
    }
    reply.code(status).send({errorCode, message});
  });
  [scanCall, coachCall].forEach((call) => relay.register((scope) => addRoute(scope, call)));
  return relay;
}

module.exports = {buildRelay};
