// Control characters, line separators and bidirectional overrides.
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;
const LABEL_WIDTH = 10;

/** Users' text could otherwise drive the terminal or forge lines of the output. */
function escapeUnprintable(text) {
  return text.replace(
    UNPRINTABLE_PATTERN,
    character => `\\u{${character.codePointAt(0).toString(16)}}`,
  );
}

function formatHandle(handle) {
  return handle ? `@${handle}` : '(deleted account)';
}

function formatReport({subject, ...report}) {
  const valueByLabel = {
    Report: report.id,
    Created: report.createdAt.toISOString(),
    Reporter: formatHandle(report.reporterHandle),
    Reason: report.reason,
    Details: report.details,
    Subject: `${report.subjectType} ${report.subjectId}${subject ? '' : ' (deleted)'}`,
    Author: formatHandle(report.authorHandle),
    Text: subject?.text,
    Media: subject?.mediaKeys?.join(' '),
  };
  return Object.entries(valueByLabel)
    .filter(([, value]) => value)
    .map(
      ([label, value]) => label.padEnd(LABEL_WIDTH) + escapeUnprintable(value),
    )
    .join('\n');
}

/** Formats the result of listOpenReports for a terminal. */
export function formatReports({items, openCount}) {
  return [
    ...items.map(formatReport),
    `Showing ${items.length} of ${openCount} open reports.`,
  ].join('\n\n');
}
