import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { ScreenState } from './AppDriver';

const statesDirectory = path.join(__dirname, '../states');

export const SCREEN_STATES = readdirSync(statesDirectory).flatMap(
  (fileName) =>
    Object.values(
      createRequire(__filename)(path.join(statesDirectory, fileName)) as object,
    ).flat() as ScreenState[],
);
