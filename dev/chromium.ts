import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_APPS = ['', homedir()].flatMap(root =>
  ['Chromium', 'Google Chrome'].map(app => `${root}/Applications/${app}.app/Contents/MacOS/${app}`),
);

/** Playwright's launch options for the Chromium that this machine already has. */
export function systemChromium() {
  const onPath = COMMANDS.map(command => which.sync(command, { nothrow: true }));
  const executablePath = [
    process.env.CHROMIUM_PATH,
    ...onPath,
    ...MAC_APPS.filter(path => existsSync(path)),
  ].find(Boolean);
  if (!executablePath) throw new Error('No Chromium was found. Install it, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-quic', '--disable-gpu'] };
}
