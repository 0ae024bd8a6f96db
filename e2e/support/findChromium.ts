import { existsSync } from 'node:fs';
import path from 'node:path';

/** The value of `CHROMIUM_PATH`, or the `chromium` on `PATH`. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .map((directory: string) => path.join(directory, 'chromium'))
      .find(existsSync);
  if (!executablePath) {
    throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH');
  }
  return executablePath;
}
