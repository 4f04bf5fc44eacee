import {cp, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {expect, test as baseTest} from '@playwright/test';

import {TEMPLATE_MEDIA_DIRECTORY} from './demoTemplate.js';
import {Phone} from './Phone.js';
import {ScreenCapturer} from './ScreenCapturer.js';
import {ServerClient} from './ServerClient.js';
import {startServerProcess} from './serverProcess.js';
import {
  createDatabaseIfMissing,
  dropDatabases,
  getDatabaseUrl,
} from '../../server/dev/databases.js';
import {TEST_LOGINS} from '../../server/dev/testLogins.js';
import {createBookingScenario} from '../factories/scenarios.js';

export {expect};

/** The identifiers of the demo data's client, owner, teamMember and soloProfessional. */
export const LOGINS = Object.fromEntries(
  Object.entries(TEST_LOGINS).map(([role, {identifier}]) => [role, identifier]),
);

export const test = baseTest.extend({
  shouldSaveScreenshots: [false, {option: true}],
  hasDeposit: [false, {option: true}],
  templateName: [process.env.E2E_TEMPLATE_NAME, {option: true}],

  /** Each test has its own server and its own copy of the demo data. */
  async server({templateName}, provideFixture, {workerIndex}) {
    const databaseName = `${templateName}_${process.pid}_${workerIndex}_copy`;
    const databaseUrl = getDatabaseUrl(databaseName);
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'preen-media-'));
    await Promise.all([
      createDatabaseIfMissing(databaseUrl, {templateName}),
      cp(TEMPLATE_MEDIA_DIRECTORY, mediaDirectory, {recursive: true}),
    ]);
    const serverProcess = await startServerProcess({
      databaseUrl,
      mediaDirectory,
    });

    await provideFixture(new ServerClient(serverProcess.url));

    await serverProcess.stop('SIGKILL');
    await Promise.all([
      dropDatabases(databaseName),
      rm(mediaDirectory, {recursive: true}),
    ]);
  },

  /** A new `{owner, business, service, client}` beside the demo data. */
  async scenario({server, hasDeposit}, provideFixture) {
    await provideFixture(await createBookingScenario(server, {hasDeposit}));
  },

  async phone({server, page}, provideFixture) {
    const phone = new Phone(page, server);
    await provideFixture(phone);
    expect(phone.errors).toEqual([]);
  },

  async secondPhone({server, browser}, provideFixture) {
    const phone = new Phone(await browser.newPage(), server);
    await provideFixture(phone);
    await phone.page.close();
    expect(phone.errors).toEqual([]);
  },

  async capturer({phone, shouldSaveScreenshots}, provideFixture) {
    await provideFixture(new ScreenCapturer(phone, {shouldSaveScreenshots}));
  },
});
