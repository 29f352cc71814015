import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return chromiumPath;
}

export const getLaunchOptions = () => ({
  executablePath: findChromiumPath(),
  args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
});

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  tabletPortrait: { width: 820, height: 1180 },
  tablet: { width: 1180, height: 820 },
};
