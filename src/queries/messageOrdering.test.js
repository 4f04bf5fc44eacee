import {
  applyReadReceipt,
  findCatchUpStart,
  hasSequenceGap,
  mergeMessages,
} from './messageOrdering';

const READ_AT = '2027-01-14T15:00:00.000Z';

function buildMessages(sequences, fields) {
  return sequences.map(sequence => ({
    id: `message-${sequence}`,
    senderId: 'sender',
    sequence,
    readAt: READ_AT,
    ...fields,
  }));
}

describe('mergeMessages', () => {
  it('returns each message once, newest first', () => {
    expect(
      mergeMessages(buildMessages([4, 1]), buildMessages([2, 4, 3])),
    ).toEqual(buildMessages([4, 3, 2, 1]));
  });

  it('keeps readAt when an older copy arrives', () => {
    const [message] = mergeMessages(
      buildMessages([1]),
      buildMessages([1], {readAt: null}),
    );

    expect(message.readAt).toBe(READ_AT);
  });
});

it("applies a receipt to the other member's messages up to its sequence", () => {
  const messages = [
    ...buildMessages([3, 2], {readAt: null}),
    ...buildMessages([1], {readAt: null, senderId: 'reader'}),
  ];

  const result = applyReadReceipt(messages, {
    sequence: 2,
    readerId: 'reader',
    readAt: READ_AT,
  });

  expect(result.map(message => message.readAt)).toEqual([null, READ_AT, null]);
});

it.each([
  [[], false],
  [[9, 8, 7], false],
  [[9, 7], true],
])('hasSequenceGap(%j) is %s', (sequences, expectedResult) => {
  expect(hasSequenceGap(buildMessages(sequences))).toBe(expectedResult);
});

describe('findCatchUpStart', () => {
  it('returns the last message before a gap', () => {
    expect(findCatchUpStart(buildMessages([6, 4, 3])).sequence).toBe(4);
  });

  it('returns the last message before an unread one', () => {
    const messages = [
      ...buildMessages([3], {readAt: null}),
      ...buildMessages([2, 1]),
    ];

    expect(findCatchUpStart(messages).sequence).toBe(2);
  });
});
