import {parseArgs} from 'node:util';

import {z} from 'zod';

import {connectDatabase} from '../src/db/connection.js';
import {unwrapQueryError} from '../src/db/errors.js';
import {formatReports} from '../src/features/safety/formatReports.js';
import {removeContent} from '../src/features/safety/removeContent.js';
import {
  dismissReport,
  listOpenReports,
} from '../src/features/safety/reportQueue.js';
import {subjectTypeSchema} from '../src/features/safety/schemas.js';
import {
  deleteSuspendedAccount,
  reinstateAccount,
  suspendAccount,
} from '../src/features/safety/suspension.js';
import {handleSchema} from '../src/features/users/schemas.js';
import {convertZodError} from '../src/http/errors.js';
import {idSchema} from '../src/http/schemas.js';
import {createLogger} from '../src/logger.js';

const DEFAULT_REPORT_LIMIT = 50;

const USAGE = `Usage: npm run moderate -- <command>

  list [limit]                      Show the oldest open reports (default ${DEFAULT_REPORT_LIMIT})
  dismiss <reportId>                Close a report without action
  remove <subjectType> <subjectId>  Remove content and close its reports
  suspend <handle>                  Suspend an account, unlist its business, and
                                    cancel and refund its clients' appointments
  reinstate <handle>                End a suspension
  delete <handle>                   Delete a suspended account permanently

subjectType: ${subjectTypeSchema.options.join(', ')}`;

/** `parameters` has the schema of each positional argument, in order. */
const COMMANDS = {
  list: {
    parameters: {
      limit: z.coerce.number().int().min(1).default(DEFAULT_REPORT_LIMIT),
    },
    run: listOpenReports,
    formatResult: formatReports,
  },
  dismiss: {
    parameters: {reportId: idSchema},
    run: dismissReport,
    formatResult: () => 'The report is dismissed.',
  },
  remove: {
    parameters: {subjectType: subjectTypeSchema, subjectId: idSchema},
    run: removeContent,
    formatResult: () => 'The content is removed.',
  },
  suspend: {
    parameters: {handle: handleSchema},
    run: suspendAccount,
    formatResult: ({cancelledCount}) =>
      `The account is suspended. Appointments cancelled: ${cancelledCount}.`,
  },
  reinstate: {
    parameters: {handle: handleSchema},
    run: reinstateAccount,
    formatResult: () => 'The account is reinstated.',
  },
  delete: {
    parameters: {handle: handleSchema},
    run: deleteSuspendedAccount,
    formatResult: ({cancelledCount}) =>
      `The account is deleted. Appointments cancelled: ${cancelledCount}.`,
  },
};

function parseCommand([commandName, ...values]) {
  if (!Object.hasOwn(COMMANDS, commandName)) {
    throw new Error(`Unknown command: ${commandName}\n\n${USAGE}`);
  }
  const command = COMMANDS[commandName];
  const names = Object.keys(command.parameters);
  if (values.length > names.length) {
    throw new Error(`Unexpected argument: ${values[names.length]}`);
  }
  const result = z
    .object(command.parameters)
    .safeParse(
      Object.fromEntries(names.map((name, index) => [name, values[index]])),
    );
  if (!result.success) {
    throw convertZodError(result.error);
  }
  return {command, input: result.data};
}

async function runCommandLine() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {help: {type: 'boolean', short: 'h'}},
  });
  if (values.help || positionals.length === 0) {
    return USAGE;
  }
  const {command, input} = parseCommand(positionals);
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new Error('Invalid environment: DATABASE_URL is missing');
  }

  const db = connectDatabase({databaseUrl}, createLogger('warn'));
  try {
    return command.formatResult(await command.run({db}, input));
  } finally {
    await db.$client.end();
  }
}

try {
  console.log(await runCommandLine());
} catch (error) {
  // A connection refused on several addresses has a code and no message.
  const {message, code} = unwrapQueryError(error);
  console.error(message || code);
  process.exitCode = 1;
}
