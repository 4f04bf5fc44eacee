// The demo data's cancellations were all made before the refund deadline.
const DEPOSIT_STATUS_BY_STATUS = {
  confirmed: 'paid',
  completed: 'paid',
  no_show: 'kept',
  cancelled: 'refunded',
};

/**
 * Gives each appointment booked in the app its service's deposit. The fake
 * Stripe restores the payment from the row, so that it can be refunded.
 */
export function buildDeposits({appointments, services}) {
  const depositCentsByServiceId = new Map(
    services.map(({id, depositCents}) => [id, depositCents]),
  );

  function addDeposit(appointment) {
    const depositCents = depositCentsByServiceId.get(appointment.serviceId);
    if (!depositCents || appointment.source !== 'app') {
      return appointment;
    }
    return {
      ...appointment,
      depositCents,
      depositStatus: DEPOSIT_STATUS_BY_STATUS[appointment.status],
      paymentId: `pi_demo_${appointment.id.replaceAll('-', '')}`,
    };
  }

  return {appointments: appointments.map(addDeposit)};
}
