import {runTransaction} from '../../db/transaction.js';
import {emitAppointmentChanged} from '../appointments/appointmentEvents.js';
import {lockAppointments} from '../appointments/locks.js';

/**
 * Locks the appointment that matches `condition`, if any, and calls
 * `applyChange(tx, appointment)`. A concurrent call re-evaluates `condition`
 * once it has the lock, which makes a repeated event apply once.
 */
export async function changeDeposit({db, io}, condition, applyChange) {
  const appointment = await runTransaction(db, async tx => {
    const [locked] = await lockAppointments(tx, condition);
    if (locked) {
      await applyChange(tx, locked);
    }
    return locked;
  });
  if (appointment) {
    emitAppointmentChanged(io, appointment);
  }
}
