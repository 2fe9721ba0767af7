import which from 'which';
import {CommandError} from '../../dev/process/runCommand';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const {CHROMIUM_PATH} = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : PROGRAM_NAMES)
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);
  if (!executablePath) {
    throw new CommandError(
      CHROMIUM_PATH
        ? `CHROMIUM_PATH (${CHROMIUM_PATH}) is not an executable file.`
        : 'Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
