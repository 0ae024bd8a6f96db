import { existsSync } from 'node:fs';
import path from 'node:path';

/** The value of `CHROMIUM_PATH`, or the `chromium` on `PATH`. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' }: NodeJS.Dict<string> = process.env;
  const executablePath =
    CHROMIUM_PATH ??
    PATH.split(path.delimiter)
      .map((directory) => path.join(directory, 'chromium'))
      .find(existsSync);
  if (!executablePath) {
    throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH');
  }
  return executablePath;
}
