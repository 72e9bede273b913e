import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import {createAiClient} from '../AiClient';
import {checkedScanReply} from '../AiReplyRules';

jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn(), refresh: jest.fn()}));
jest.mock('axios', () => ({post: jest.fn()}));

const CREDENTIALS = {installId: 'id', entitlement: {isPro: true}};
const client = createAiClient(() => CREDENTIALS, 'https://relay.example');

beforeEach(() => {
  axios.post.mockReset();
  NetInfo.refresh.mockResolvedValue({isConnected: true});
});

test('the connectivity library is told not to probe an outside host', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('a scan sends the frame, the eye and the credentials, and nothing else', async () => {
  axios.post.mockResolvedValue({data: 'reply'});
  expect(await client.scan('FRAME', 'left')).toBe('reply');
  expect(axios.post.mock.lastCall.slice(0, 2)).toEqual(['/scan', {...CREDENTIALS, eye: 'left', frame: 'FRAME'}]);
});

test('nothing is sent with no relay set, or offline', async () => {
  await expect(createAiClient(() => CREDENTIALS, '').scan('FRAME', 'left')).rejects.toMatchObject({code: 'not_set_up'});
  NetInfo.refresh.mockResolvedValue({isConnected: false});
  await expect(client.scan('FRAME', 'left')).rejects.toMatchObject({code: 'offline'});
  expect(axios.post).not.toHaveBeenCalled();
});

test.each([
  [{response: {data: {errorCode: 'daily_limit'}}}, 'daily_limit'],
  [{response: {data: '<html>Bad gateway</html>'}}, 'relay_failed'],
  [{code: 'ECONNABORTED'}, 'timeout'],
  [{code: 'ERR_NETWORK'}, 'unreachable'],
])('the failure %j has the code %s', async (failure, code) => {
  axios.post.mockRejectedValue(failure);
  await expect(client.coach({results: [], messages: []}, 'Hi')).rejects.toMatchObject({code});
});

test.each([
  [null],
  ['<html>'],
  [{observations: ['a']}],
  [{observations: ['a'], urgency: 'low'}],
  [{observations: [{}], urgency: 'soon'}],
])('the scan reply %j is refused', (reply) => {
  expect(() => checkedScanReply(reply)).toThrow('model_bad_reply');
});
