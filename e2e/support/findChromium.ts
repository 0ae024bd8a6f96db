import { existsSync } from 'node:fs';
import path from 'node:path';

/** The value of `CHROMIUM_PATH`, or the `chromium` on `PATH`. */
export function findChromium(): string {
  const environment: NodeJS.Dict<string> = process.env;
  const directories = environment.PATH?.split(path.delimiter) ?? [];
  const executablePath =
    environment.CHROMIUM_PATH ??
    directories.map((directory) => path.join(directory, 'chromium')).find(existsSync);
  if (!executablePath) {
    throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH');
  }
  return executablePath;
}
