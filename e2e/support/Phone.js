import {expect} from '@playwright/test';

// Longer than the query cache's write throttle, 1 s.
const CACHE_WRITE_DELAY_MS = 1500;

/** One simulated phone: the preview in its own browser context. */
export class Phone {
  /** Uncaught exceptions in the page. */
  errors = [];

  constructor(page, server) {
    this.page = page;
    this.server = server;
    page.on('pageerror', error => this.errors.push(error.stack));
  }

  /**
   * Launches the app, signed in as `login` and on the deep link `link` if given.
   * Other options are device settings, such as `isLocationAllowed`.
   */
  async launchApp({login, link, ...settings} = {}) {
    await this.page.clock.setSystemTime(this.server.getTime());
    // Any document on the preview's origin gives access to its localStorage.
    await this.page.goto(`${process.env.E2E_PREVIEW_URL}pickedMediaWorker.js`);
    await this.updateSettings({apiUrl: this.server.url, ...settings});
    const query = new URLSearchParams({
      ...(login && {login}),
      ...(link && {link}),
    });
    await this.page.goto(`${process.env.E2E_PREVIEW_URL}phone.html?${query}`);
  }

  /** A cold start. Waits first for the cache's throttled write. */
  async restartApp() {
    // Under any load, a timer in the page fires after the throttle's, and a
    // storage read queues behind the write.
    await this.page.evaluate(
      delayMs => new Promise(resolve => setTimeout(resolve, delayMs)),
      CACHE_WRITE_DELAY_MS,
    );
    await this.readStorage();
    await this.page.reload();
  }

  /** Everything that the app has stored, as one JSON string. */
  async readStorage() {
    return JSON.stringify(
      await this.page.context().storageState({indexedDB: true}),
    );
  }

  updateSettings(changes) {
    return this.page.evaluate(settings => {
      const currentSettings = JSON.parse(
        localStorage.getItem('deviceSettings'),
      );
      localStorage.setItem(
        'deviceSettings',
        JSON.stringify({...currentSettings, ...settings}),
      );
      window.dispatchEvent(new Event('storage'));
    }, changes);
  }

  /** Airplane mode. Media still loads, as it does from a phone's image cache. */
  async setOffline(isOffline) {
    const apiPattern = new RegExp(`^${this.server.url}/(?!media/)`);
    await (isOffline
      ? this.page.route(apiPattern, route => route.abort())
      : this.page.unroute(apiPattern));
    await this.updateSettings({isOffline});
  }

  /** Moves the server's clock and this phone's. */
  async setClock(now) {
    await this.page.clock.setSystemTime(new Date(now));
    await this.server.setClock(now);
  }

  openLink(url) {
    return this.page.evaluate(
      detail => window.dispatchEvent(new CustomEvent('deeplink', {detail})),
      url,
    );
  }

  /** The URLs that the app has handed to other apps or shared. */
  listExternalUrls() {
    return this.page.evaluate(() => window.externalUrls ?? []);
  }

  /** A string `name` must match whole. */
  findButton(name) {
    return this.page.getByRole('button', {name, exact: true});
  }

  /** A radio button, such as a date, time, service or category. */
  findOption(name) {
    return this.page.getByRole('radio', {name, exact: true});
  }

  /** Text on the current screen, and not on one behind it. */
  findText(text) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden=true] *)'))
      .first();
  }

  tapButton(name) {
    return this.findButton(name).click();
  }

  tapFirstButton(name) {
    return this.findButton(name).first().click();
  }

  tapSheetButton(name) {
    return this.page
      .getByRole('dialog')
      .getByRole('button', {name, exact: true})
      .click();
  }

  async selectOptions(...names) {
    for (const name of names) {
      await this.findOption(name).click();
    }
  }

  toggleCheckbox(name) {
    return this.page.getByRole('checkbox', {name, exact: true}).click();
  }

  toggleSwitch(name) {
    return this.page.getByRole('switch', {name, exact: true}).click();
  }

  tapTab(name) {
    return this.page.getByRole('tab', {name}).click();
  }

  fillField(label, text) {
    return this.page
      .getByRole('textbox', {name: label, exact: true})
      .fill(text);
  }

  /** Fills a field and presses the return key. */
  async submitField(label, text) {
    await this.fillField(label, text);
    await this.page.keyboard.press('Enter');
  }

  /** Answers with `files` the media picker that `openPicker` opens. */
  async pickFiles(files, openPicker) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      openPicker(),
    ]);
    await fileChooser.setFiles(files);
  }

  expectButton(name) {
    return expect(this.findButton(name).first()).toBeVisible();
  }

  expectText(text) {
    return expect(this.findText(text)).toBeVisible();
  }
}
