const TODAY = '2025-03-13';
const ANIMATION_TIMEOUT_MS = 600;

/** Drives the browser preview by role and label. */
export class PreviewApp {
  constructor(page, { themeName = 'dark', outputDirectory } = {}) {
    this.page = page;
    this.themeName = themeName;
    this.outputDirectory = outputDirectory;
  }

  /** Opens demo mode on a fixed date. `options` are further query parameters. */
  async openDemo(options = {}) {
    const query = new URLSearchParams({
      demo: '',
      today: TODAY,
      theme: this.themeName,
      ...options,
    });
    await this.page.goto(`/?${query}`);
    await this.page.getByRole('heading').first().waitFor();
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  async pressButton(name) {
    await this.getByRole('button', name).first().click();
  }

  async selectRadio(name) {
    await this.getByRole('radio', name).click();
  }

  async toggleSwitch(name) {
    await this.getByRole('switch', name).click();
  }

  async openTab(name) {
    await this.getByRole('tab', new RegExp(`^${name}`)).click();
  }

  async fillField(label, text) {
    await this.getByRole('textbox', label).fill(text);
  }

  async searchList(text) {
    await this.page.getByRole('search').fill(text);
  }

  async pickDate(label, date) {
    await this.pressButton(new RegExp(`^${label}`));
    await this.page.getByLabel('Selected date').fill(date);
    await this.pressButton('Done');
  }

  async selectOption(label, optionLabel) {
    await this.getByRole('combobox', label).selectOption({ label: optionLabel });
  }

  /** Presses `buttonName` and picks a file that holds `content` as JSON. */
  async pickFile(buttonName, content) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await chooser.setFiles({
      name: 'file.json',
      mimeType: 'application/json',
      buffer: Buffer.from(JSON.stringify(content)),
    });
    await this.getByRole('button', 'Close').waitFor();
  }

  async failWrites() {
    await this.page.evaluate(() => globalThis.watchroomDemo.storage.failWrites());
  }

  async setChatSwitches(switches) {
    await this.page.evaluate(
      (values) => Object.assign(globalThis.watchroomDemo.chatSwitches, values),
      switches,
    );
  }

  async sendMessage(text) {
    await this.fillField('Message your shift', text);
    await this.pressButton('Send');
  }

  async completeFirstRun(name) {
    await this.fillField('Your name', name);
    await this.selectRadio('Shift II');
    await this.pressButton('Next');
    await this.pickDate('Reference date', '2025-03-01');
    await this.selectRadio('Shift II');
    await this.pressButton('Open my calendar');
  }

  async scrollToEnd() {
    const { width, height } = this.page.viewportSize();
    await this.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, 10 * height);
  }

  async saveScreenshot(name) {
    await this.page.mouse.move(0, 0);
    await this.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await this.page.screenshot({ path: `${this.outputDirectory}/${name}.png` });
  }
}
