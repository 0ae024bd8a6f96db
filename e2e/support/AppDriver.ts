import { test, type Locator, type Page } from '@playwright/test';
import type { ParseKeys, TFunction } from 'i18next';
import { truncate, writeFile } from 'node:fs/promises';
import type { Language } from '../../src/domain/model';
import { createI18n } from '../../src/i18n/createI18n';
import { MAX_FILE_SIZE_BYTES } from '../../src/services/files/readFileText';

/** Tuesday 26 January 2027, 16:40 in Paris. */
const DEFAULT_NOW = '2027-01-26T16:40+01:00';

/** Stands for a file that is one byte over the size limit. */
export const OVERSIZED_CONTENT = Symbol('oversized');

export type FileContent = string | Buffer | typeof OVERSIZED_CONTENT;

type Role = Parameters<Page['getByRole']>[0];

/** Operates the preview in either language, by role and translation key. */
export class AppDriver {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    language: Language = 'en',
  ) {
    this.t = createI18n(language).t;
  }

  /** `query` holds the parameters of the dev entry. The clock stays at `now`. */
  async openApp(query = '', now = DEFAULT_NOW): Promise<void> {
    await this.page.clock.setFixedTime(new Date(now));
    await this.page.goto(`/?${query}`);
    await this.page.getByRole('heading').first().waitFor();
  }

  /** The last control whose name starts with the text of `key`, up to its first placeholder. */
  findControl(key: ParseKeys, role: Role = 'button', count?: number): Locator {
    const [prefix = ''] = this.t(key, { count }).split('{{');
    const escapedPrefix = prefix.trim().replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    const name = new RegExp(`^${escapedPrefix.replace(/\s/g, '\\s')}`);
    return this.page.getByRole(role, { name }).last();
  }

  async pressControl(key: ParseKeys, role: Role = 'button', count?: number): Promise<void> {
    // The audit keeps each toast on screen, where it could cover the control.
    const toast = this.page.getByTestId('toastDismissal').last();
    await this.page.addLocatorHandler(toast, () => toast.dispatchEvent('click'), {
      noWaitAfter: true,
    });
    await this.findControl(key, role, count).click();
    await this.page.removeLocatorHandler(toast);
  }

  async openTab(tab: 'today' | 'tracking' | 'insights' | 'profile'): Promise<void> {
    await this.pressControl(`common.tabs.${tab}`, 'tab');
  }

  /** Presses the button of `key`, and gives its file chooser a file with `content`. */
  async chooseFile(key: ParseKeys, name: string, content: FileContent): Promise<void> {
    const filePath = test.info().outputPath(name);
    await writeFile(filePath, content === OVERSIZED_CONTENT ? '' : content);
    if (content === OVERSIZED_CONTENT) {
      await truncate(filePath, MAX_FILE_SIZE_BYTES + 1);
    }
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.pressControl(key);
    await (await chooserPromise).setFiles(filePath);
  }

  /** Keeps every later query and write pending. */
  async blockDatabase(): Promise<void> {
    await this.page.locator('body').dispatchEvent('blockDatabase');
  }

  async enterText(labelKey: ParseKeys, text: string): Promise<void> {
    await this.findControl(labelKey, 'textbox').fill(text);
  }

  async enterNumber(labelKey: ParseKeys, text: string): Promise<void> {
    const name = this.t('common.typeNumber', { label: this.t(labelKey) });
    await this.page.getByRole('textbox', { name }).fill(text);
  }
}

/** A screen or a state that the audit checks and `npm run screenshots` captures. */
export interface ScreenState {
  name: string;
  /** The parameters of the dev entry, such as `scenario=week-4`. */
  query?: string;
  now?: string;
  /** True when the state shows a failure, which the app logs. */
  logsError?: boolean;
  navigate?: (app: AppDriver) => Promise<void>;
}
