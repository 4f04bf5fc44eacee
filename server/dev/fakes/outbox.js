const MAX_ENTRY_COUNT = 10_000;

/** Records `{channel, recipient, title, body}` for each e-mail, SMS and push. */
export function createOutbox(onEntry) {
  const entries = [];
  return {
    addEntry(entry) {
      entries.push(entry);
      onEntry?.(entry);
      if (entries.length > MAX_ENTRY_COUNT) {
        entries.shift();
      }
    },
    listEntries(recipient) {
      return entries.filter(
        entry => !recipient || entry.recipient === recipient,
      );
    },
    clearEntries() {
      entries.length = 0;
    },
  };
}

export function createFakeMailer(outbox) {
  return {
    async sendMail({to, subject, text}) {
      outbox.addEntry({
        channel: 'email',
        recipient: to,
        title: subject,
        body: text,
      });
    },
  };
}

export function createFakeSmsSender(outbox) {
  return {
    async sendSms({to, text}) {
      outbox.addEntry({channel: 'sms', recipient: to, title: '', body: text});
    },
  };
}
