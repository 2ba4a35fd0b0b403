import { chromium } from 'playwright-core';
import which from 'which';

const DEFAULT_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the headless browser that CHROMIUM_PATH names, or else the first one on PATH. */
export function launchChromium(extraArguments = []) {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : DEFAULT_COMMANDS;
  const executablePath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(`Cannot find ${commands.join(' or ')}. Install Chromium or set CHROMIUM_PATH.`);
  }
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic', ...extraArguments],
  });
}
