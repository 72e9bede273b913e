const STATUS_BY_CODE = {
  bad_request: 400,
  no_entitlement: 402,
  too_large: 413,
  daily_limit: 429,
  relay_busy: 429,
  model_refused: 502,
  model_bad_reply: 502,
  model_failed: 502,
  not_set_up: 503,
  model_timeout: 504,
};

/** The message is sent and may be logged, so it never quotes the caller or the model. */
class Refusal extends Error {
  constructor(errorCode, message) {
    super(message);
    this.errorCode = errorCode;
    this.status = STATUS_BY_CODE[errorCode];
  }
}

module.exports = {Refusal};
