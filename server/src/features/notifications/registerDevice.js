import {clockSettings} from '../../db/schema/notifications.js';

/** Stores the phone's push token, and the `clock` by which times are formatted. */
export async function registerDevice(
  {db, pushGateway},
  {caller, token, ...clock},
) {
  await db
    .insert(clockSettings)
    .values({userId: caller.userId, ...clock})
    .onConflictDoUpdate({target: clockSettings.userId, set: clock});
  await pushGateway.register(token, caller.sessionId);
}
