const {MAX_SCAN_BYTES, checkFrame} = require('./JpegFrame');
const {Refusal} = require('./Refusal');
const {scanBody} = require('./RequestSchemas');
const {parseScanBody} = require('./ScanBody');
const {SCAN_PROMPT} = require('./SystemPrompts');

const URGENCIES = ['routine', 'soon', 'urgent'];
// A model held to a schema must pick some value. Without this one, a photo of a cat would be "routine".
const UNUSABLE = 'unusable';
const MAX_ANSWER_CHARACTERS = 4000;
const FRAME_SLOT = '@frame@';

const ANSWER_SCHEMA = {
  type: 'object',
  properties: {
    observations: {type: 'array', items: {type: 'string'}, minItems: 1, maxItems: 6},
    urgency: {type: 'string', enum: [UNUSABLE, ...URGENCIES]},
  },
  required: ['observations', 'urgency'],
  additionalProperties: false,
};

// Words around the fence could take back what is inside it, so the fence must be the whole answer.
const FENCED = /^```(?:json)?(.*)```$/is;
const APOLOGY = /^(?:sorry|I(?:['’]m| am) (?:sorry|unable|not able)|I (?:can['’]t|cannot|won['’]t))\b/i;
const SIGNS_OF_NO_VIEW = [
  /\bno (?:human )?eyes? (?:is |are |can be )?(?:visible|shown|seen|present|detected|in)\b/i,
  /(?:\bnot|n['’]t) (?:show |contain |see |of )?(?:an|a human) eye\b/i,
  /\beye is (?:not visible|closed)\b/i,
  /\btoo (?:blurr(?:y|ed)|dark)\b|\bunusable\b/i,
];

const badReply = (fault) => new Refusal('model_bad_reply', `The model's answer ${fault}.`);

function writeRequest({eye, frame}, model) {
  const json = JSON.stringify({
    messages: [
      {role: 'system', content: SCAN_PROMPT},
      {
        role: 'user',
        content: [
          {type: 'image_url', image_url: {url: `data:image/jpeg;base64,${FRAME_SLOT}`}},
          {type: 'text', text: `This photo should show the person's ${eye} eye.`},
        ],
      },
    ],
    response_format: {type: 'json_schema', json_schema: {name: 'eye_scan', strict: true, schema: ANSWER_SCHEMA}},
    temperature: 0,
    ...model,
  });
  // Checked base64 needs no escaping, so its bytes are sent in the slot without a copy.
  const slot = json.indexOf(FRAME_SLOT);
  return [Buffer.from(json.slice(0, slot)), frame, Buffer.from(json.slice(slot + FRAME_SLOT.length))];
}

function parseAnswer(text) {
  if (APOLOGY.test(text)) {
    throw new Refusal('model_refused', 'The model declined to describe the photo.');
  }
  if (text.length > MAX_ANSWER_CHARACTERS) {
    throw badReply('is too long');
  }
  // JSON.parse would quietly keep the last one.
  if (text.match(/"urgency"\s*:/g)?.length > 1) {
    throw badReply('has more than one urgency');
  }
  try {
    return JSON.parse(FENCED.exec(text)?.[1] ?? text) ?? {};
  } catch {
    throw badReply('is not JSON');
  }
}

const unusablePhoto = () => new Refusal('model_refused', 'The photo does not show an eye clearly enough to describe.');

function readReply({text}) {
  const answer = parseAnswer(text);
  const {urgency} = answer;
  if (urgency === UNUSABLE) {
    throw unusablePhoto();
  }
  if (!URGENCIES.includes(urgency)) {
    throw badReply('has no valid urgency');
  }
  if (!Array.isArray(answer.observations) || answer.observations.some((line) => typeof line !== 'string')) {
    throw badReply('has no list of observations');
  }
  const observations = answer.observations.map((line) => line.trim()).filter(Boolean);
  // Only reassurance has to be backed up: a warning is passed on however thin its grounds.
  if (urgency === 'routine' && observations.length === 0) {
    throw badReply('is "routine" with nothing observed');
  }
  if (urgency === 'routine' && SIGNS_OF_NO_VIEW.some((sign) => sign.test(observations.join('\n')))) {
    throw unusablePhoto();
  }
  return {observations, urgency};
}

const scanCall = {
  path: '/scan',
  noun: 'scans',
  dailyLimit: 10,
  bodyLimit: MAX_SCAN_BYTES,
  parseBody: parseScanBody,
  bodySchema: scanBody,
  checkBody: ({frame}) => checkFrame(frame),
  writeRequest,
  readReply,
};

module.exports = {scanCall};
