import type { FileChooser, Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

const FIXED_TIME = new Date('2027-01-08T10:00:00+09:00');
const SEED_TIMEOUT_MS = 180_000;

/** Operates the preview by role and label, as a user does. */
export class AppDriver {
  /** Each press and each focusing of a field counts as one tap. */
  tapCount = 0;

  constructor(readonly page: Page) {}

  /** Loads the preview with the clock set to 2027-01-08. */
  async loadPreview(query = ''): Promise<void> {
    await this.page.clock.setSystemTime(FIXED_TIME);
    await this.page.goto(`/${query}`);
    await this.page.getByRole('heading').first().waitFor({ timeout: SEED_TIMEOUT_MS });
  }

  getControl(name: Name, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getField(label: string): Locator {
    return this.getControl(label, 'textbox');
  }

  /** Screens below the top of a stack stay in the DOM, so only visible text is matched. */
  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Returns the cell that contains a figure's label and value. */
  getMetric(label: string): Locator {
    return this.page.getByRole('group', { name: label, exact: true });
  }

  async pressControl(name: Name, role: Role = 'button'): Promise<void> {
    this.tapCount += 1;
    // The topmost dialog or sheet if one is open, otherwise the page.
    const scope = this.page.locator('body, [role="dialog"]').last();
    await scope.getByRole(role, { name, exact: true }).first().click();
  }

  async pressButtons(...names: Name[]): Promise<void> {
    for (const name of names) await this.pressControl(name);
  }

  async openTab(name: string): Promise<void> {
    await this.pressControl(name, 'tab');
  }

  async chooseOption(name: Name): Promise<void> {
    await this.pressControl(name, 'radio');
  }

  async fillFields(textByLabel: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(textByLabel)) {
      this.tapCount += 1;
      await this.getField(label).fill(text);
    }
  }

  /** Fills the fields, presses the submit button and waits until the form has been removed. */
  async submitForm(textByLabel: Record<string, string> = {}, submitLabel = 'Save'): Promise<void> {
    await this.fillFields(textByLabel);
    const submitButton = await this.getControl(submitLabel).elementHandle();
    await this.pressControl(submitLabel);
    await submitButton?.waitForElementState('hidden');
  }

  pickFile(buttonName: Name, name: string, content: Buffer | string): Promise<void> {
    return this.answerFileChooser(buttonName, {
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    });
  }

  /** A path avoids the page's heap, through which Playwright transfers an in-memory file. */
  async answerFileChooser(buttonName: Name, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressControl(buttonName);
    this.tapCount += 1;
    await (await fileChooser).setFiles(file);
  }

  /** Returns the path of the file that pressing the button shares. */
  async shareFile(buttonName: Name): Promise<string> {
    const download = this.page.waitForEvent('download', { timeout: SEED_TIMEOUT_MS });
    await this.pressControl(buttonName);
    return (await download).path();
  }

  async injectFault(fault: 'read' | 'write' | 'latency' | null): Promise<void> {
    await this.page.evaluate((value) => {
      globalThis.sqlInstrumentation.fault = value;
    }, fault);
  }
}
