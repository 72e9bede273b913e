import {spawn} from 'child_process';
import {once} from 'events';
import {RELAY_PORT} from './Site';

/** Starts the real relay where the test build expects it, and resolves to the function that stops it. */
export async function startRelay(settings) {
  const relay = spawn(process.execPath, [require.resolve('../../server')], {
    env: {PORT: RELAY_PORT, ...settings},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await once(relay.stdout, 'data');
  return () => {
    relay.kill('SIGKILL');
    return once(relay, 'exit');
  };
}
