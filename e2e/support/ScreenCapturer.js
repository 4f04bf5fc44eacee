import path from 'node:path';

import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';

import {enlargeText} from './enlargeText.js';
import {PROJECT_DIRECTORY} from './serverProcess.js';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const LAYOUT_DELAY_MS = 300;
const LARGE_FONT_SCALE = 1.3;

// The default variant comes last, so that the test continues in it.
const VARIANTS = [
  {colorScheme: 'light', width: 320, height: 568},
  {colorScheme: 'dark', width: 320, height: 568},
  {colorScheme: 'dark', width: 390, height: 844},
  {colorScheme: 'light', width: 390, height: 844},
];

const WIDE_VARIANT = {colorScheme: 'light', width: 430, height: 932};

/** Checks a screen's accessibility or, under `npm run screenshots`, saves its screenshots. */
export class ScreenCapturer {
  constructor(phone, {shouldSaveScreenshots}) {
    this.phone = phone;
    this.page = phone.page;
    this.shouldSaveScreenshots = shouldSaveScreenshots;
  }

  async #waitForLayout() {
    await this.page.waitForTimeout(LAYOUT_DELAY_MS);
    await this.page.waitForFunction(
      () =>
        document.fonts.status === 'loaded' &&
        [...document.images].every(image => image.complete),
    );
  }

  async #saveScreenshot(fileName) {
    await this.#waitForLayout();
    await this.page.screenshot({
      style: '.notification-banner {display: none}',
      path: path.join(OUTPUT_DIRECTORY, fileName),
    });
  }

  async #saveVariants(name) {
    const isFullState = name.endsWith('-full');
    const variants = isFullState ? [WIDE_VARIANT, ...VARIANTS] : VARIANTS;
    for (const {colorScheme, width, height} of variants) {
      await this.page.emulateMedia({colorScheme});
      await this.page.setViewportSize({width, height});
      await this.#saveScreenshot(`${name}.${width}-${colorScheme}.png`);
    }
    if (isFullState) {
      const restoreText = await enlargeText(this.page, LARGE_FONT_SCALE);
      await this.#saveScreenshot(`${name}.large-text.png`);
      await restoreText();
    }
  }

  async #checkAccessibility(name) {
    await this.#waitForLayout();
    const {violations} = await new AxeBuilder({page: this.page})
      .setLegacyMode()
      .exclude('#system-bars')
      // Rules about the browser's Tab key. A phone scrolls any region by touch,
      // and detaches the screens that the preview only marks aria-hidden.
      .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
      .analyze();
    const seriousViolations = violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .map(
        ({id, nodes}) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`,
      );
    expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
  }

  #captureState(name) {
    return this.shouldSaveScreenshots
      ? this.#saveVariants(name)
      : this.#checkAccessibility(name);
  }

  /**
   * Captures the current screen once it has loaded. `name` is "<screen>-<state>".
   * The state "full" is also saved 430 wide and in large text.
   */
  async captureScreen(name) {
    await expect
      .soft(this.page.getByRole('progressbar', {name: 'Loading', exact: true}))
      .toHaveCount(0);
    await this.#captureState(name);
  }

  /** Captures the current screen without a connection, and ends online. */
  async captureOfflineScreen(name) {
    const offlineBar = this.page.getByRole('alert', {
      name: 'Offline',
      exact: true,
      includeHidden: true,
    });
    await this.phone.setOffline(true);
    await expect(offlineBar).toBeVisible();
    await this.captureScreen(name);
    await this.phone.setOffline(false);
    await expect(offlineBar).toBeHidden();
  }

  /**
   * Captures the loading, error and offline states of the screen that
   * `openScreen` opens, whose first request's path matches `pathPattern`.
   * Ends online, with the request answered.
   */
  async captureQueryStates(name, {pathPattern, openScreen}) {
    const isScreenRequest = url =>
      url.origin === this.phone.server.url && pathPattern.test(url.pathname);
    let failRequests;
    const failure = new Promise(resolve => {
      failRequests = resolve;
    });
    await this.page.route(isScreenRequest, route =>
      failure.then(() => route.abort()),
    );

    await openScreen();
    await expect(this.page.getByRole('progressbar').first()).toBeVisible();
    await this.#captureState(`${name}-loading`);

    failRequests();
    await expect(this.phone.findButton('Retry').first()).toBeVisible();
    await this.#captureState(`${name}-error`);

    await this.phone.setOffline(true);
    await this.phone.expectText('Offline');
    await this.#captureState(`${name}-offline`);

    await this.page.unroute(isScreenRequest);
    await this.phone.setOffline(false);
  }
}
