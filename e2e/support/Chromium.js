import fs from 'fs';
import {chromium} from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findBrowser() {
  const own = chromium.executablePath();
  return fs.existsSync(own) ? own : NAMES.map((name) => which.sync(name, {nothrow: true})).find(Boolean);
}

export const launchOptions = {
  executablePath: process.env.CHROME_PATH ?? findBrowser(),
  args: ['--force-color-profile=srgb', '--use-fake-device-for-media-stream'],
};
