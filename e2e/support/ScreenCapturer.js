import path from 'node:path';

import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';

import {PROJECT_DIRECTORY} from './serverProcess.js';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const LAYOUT_DELAY_MS = 300;

// The default variant comes last, so that the test continues in it.
const VARIANTS = [
  {colorScheme: 'light', width: 320, height: 568},
  {colorScheme: 'dark', width: 320, height: 568},
  {colorScheme: 'dark', width: 390, height: 844},
  {colorScheme: 'light', width: 390, height: 844},
];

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

  async #saveScreenshots(name) {
    for (const {colorScheme, width, height} of VARIANTS) {
      await this.page.emulateMedia({colorScheme});
      await this.page.setViewportSize({width, height});
      await this.#waitForLayout();
      await this.page.screenshot({
        style: '.notification-banner {display: none}',
        path: path.join(
          OUTPUT_DIRECTORY,
          `${name}.${width}-${colorScheme}.png`,
        ),
      });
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

  /** `name` is "<screen>-<state>". */
  captureScreen(name) {
    return this.shouldSaveScreenshots
      ? this.#saveScreenshots(name)
      : this.#checkAccessibility(name);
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
    await this.captureScreen(`${name}-loading`);

    failRequests();
    await expect(this.phone.findButton('Retry').first()).toBeVisible();
    await this.captureScreen(`${name}-error`);

    await this.phone.setOffline(true);
    await this.phone.expectText('Offline');
    await this.captureScreen(`${name}-offline`);

    await this.page.unroute(isScreenRequest);
    await this.phone.setOffline(false);
  }
}
