const fs = require('node:fs');
const path = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Playwright's launch options for the system's Chromium. */
exports.chromiumOptions = () => {
  const named = process.env.CHROMIUM_PATH;
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const executablePath = (named ? [named] : onPath).find((file) => fs.existsSync(file));
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic', '--disable-sync'] };
};
