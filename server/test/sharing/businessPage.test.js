import {hash} from 'node:crypto';

import {expect, it} from 'vitest';

import {createTestBusiness, createTestService} from '../support/factories.js';
import {sendRequest} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

function getBusinessPage(business) {
  return sendRequest('GET', `/b/${business.id}`);
}

it('has Open Graph tags and a link to the app, without a token', async () => {
  const business = await createTestBusiness({ratingCount: 3, ratingSum: 14});

  const {body} = await getBusinessPage(business);

  expect(body).toContain('"og:title" content="Studio Juniper on Preen"');
  expect(body).toContain(
    `"og:description" content="Hair · ★ 4.7 (3 reviews) · ${business.address}"`,
  );
  expect(body).toContain(`href="preen://businesses/${business.id}"`);
});

it('lists only active services, with duration and price', async () => {
  const {business} = await createTestService({durationMin: 90});
  await createTestService({business, name: 'Perm', active: false});

  const {body} = await getBusinessPage(business);

  expect(body).toMatch(/Cut and finish.*1 h 30 min.*\$75/s);
  expect(body).not.toContain('Perm');
});

it.each(['name', 'address', 'description'])('escapes %s', async columnName => {
  const business = await createTestBusiness({[columnName]: '"><b>'});

  const {body} = await getBusinessPage(business);

  expect(body).toContain('&quot;&gt;&lt;b&gt;');
  expect(body).not.toContain('<b>');
});

it('allows its own stylesheet and no script', async () => {
  const {headers, body} = await getBusinessPage(await createTestBusiness());

  const [, stylesheet] = body.match(/<style>(.*)<\/style>/s);
  const policy = headers.get('Content-Security-Policy');

  expect(policy).toContain("default-src 'none'");
  expect(policy).toContain(hash('sha256', stylesheet, 'base64'));
  expect(policy).not.toContain('script-src');
});

it('returns the 404 page for a closed business', async () => {
  const business = await createTestBusiness({closedAt: new Date()});

  const {status, body} = await getBusinessPage(business);

  expect(status).toBe(404);
  expect(body).toContain('This provider isn’t available');
});
