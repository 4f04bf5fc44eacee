import {text as readText} from 'node:stream/consumers';

import {SMTPServer} from 'smtp-server';
import {expect, it, onTestFinished} from 'vitest';

import {findFreePort} from '../../dev/findFreePort.js';
import {createSmtpMailer} from '../../src/gateways/smtpMailer.js';

const MAIL = {to: 'kim@example.com', subject: 'Your code', text: '123456'};

function createMailer(port) {
  return createSmtpMailer({
    url: `smtp://127.0.0.1:${port}`,
    from: 'hello@preen.example',
  });
}

async function deliverMail(mail) {
  const port = await findFreePort();
  let receivedMessage;
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      receivedMessage = await readText(stream);
      callback();
    },
  });
  await new Promise(resolve => server.listen(port, '127.0.0.1', resolve));
  onTestFinished(() => server.close());
  await createMailer(port).sendMail(mail);
  return receivedMessage;
}

it('delivers the message over SMTP', async () => {
  expect(await deliverMail(MAIL)).toMatch(/To: kim@example.com.*123456/s);
});

it('keeps a line break in the subject out of the headers', async () => {
  const message = await deliverMail({
    ...MAIL,
    subject: 'Hi\r\nBcc: eve@example.com',
  });

  expect(message).not.toMatch(/^Bcc:/m);
});

it('throws email_unavailable when the connection is refused', async () => {
  const mailer = createMailer(await findFreePort());

  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({
    status: 503,
    code: 'email_unavailable',
  });
});
