const {EventEmitter} = require('events');
const {Pool} = require('undici');
const {Refusal} = require('./Refusal');

const MAX_REPLY_BYTES = 1024 * 1024;
const REASONING_START = /^\s*(?:<think(?:ing)?>|\[THINK\])/i;
// Some chat templates open the block themselves, so only its end is in the reply.
const THROUGH_REASONING_END = /^.*(?:<\/think(?:ing)?>|\[\/THINK\])/is;

function readAnswer(completion) {
  const choice = completion?.choices?.[0];
  if (choice?.message?.refusal || choice?.finish_reason === 'content_filter') {
    throw new Refusal('model_refused', 'The model declined to answer.');
  }
  const content = choice?.message?.content;
  const text = typeof content === 'string' ? content.replace(THROUGH_REASONING_END, '').trim() : '';
  if (text === '' || REASONING_START.test(text)) {
    throw new Refusal('model_bad_reply', 'The model gave no answer.');
  }
  return {text, isCutShort: choice.finish_reason === 'length'};
}

function asModelRefusal(error) {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof SyntaxError || error.code === 'UND_ERR_RES_EXCEEDED_MAX_SIZE') {
    return new Refusal('model_bad_reply', 'The model server did not send a chat completion.');
  }
  return new Refusal('model_failed', `The call to the model broke off (${error.code}).`);
}

/** Speaks the chat-completions protocol. `ask` gives `{text, isCutShort}` or throws a Refusal. */
function createModelClient({url, key, timeoutMs}) {
  // undici's own time-outs restart with every byte, so one deadline for the whole call replaces them.
  const pool = new Pool(url.origin, {headersTimeout: 0, bodyTimeout: 0, maxResponseSize: MAX_REPLY_BYTES});
  const path = url.pathname + url.search;
  const headers = {'content-type': 'application/json', ...(key && {authorization: `Bearer ${key}`})};

  async function post(body, signal) {
    const length = [body].flat().reduce((sum, part) => sum + part.length, 0);
    const sized = {...headers, 'content-length': String(length)};
    const response = await pool.request({path, method: 'POST', headers: sized, body, signal});
    if (response.statusCode !== 200) {
      await response.body.dump();
      throw new Refusal('model_failed', `The model server answered ${response.statusCode}.`);
    }
    return response.body.json();
  }

  /** `body` is a Buffer or a list of them. The model is stopped when `caller`, the response being waited for, closes. */
  async function ask(body, caller) {
    // undici takes an emitter as a signal, and it costs far less than an AbortController.
    const signal = new EventEmitter();
    const abort = () => signal.emit('abort');
    let isLate = false;
    const deadline = setTimeout(() => {
      isLate = true;
      abort();
    }, timeoutMs);
    caller.once('close', abort);
    try {
      return readAnswer(await post(body, signal));
    } catch (error) {
      throw isLate ? new Refusal('model_timeout', 'The model did not answer in time.') : asModelRefusal(error);
    } finally {
      clearTimeout(deadline);
      caller.off('close', abort);
    }
  }

  return {ask, close: () => pool.destroy()};
}

module.exports = {createModelClient};
