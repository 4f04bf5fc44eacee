export const PAY_LABEL = 'Pay $20 deposit';

/** Opens Booking from the provider's profile. */
export async function openBooking(phone, {client, business, service}) {
  await phone.launchApp({
    login: client.login,
    link: `preen://businesses/${business.id}`,
  });
  await phone.tapButton(`Book ${service.name}`);
}

export function openBookingDetails(phone, {login}, {id}) {
  return phone.launchApp({login, link: `preen://bookings/${id}`});
}

/** @param {'Succeeds' | 'Declines'} cardName */
export async function payWithTestCard(phone, cardName) {
  await phone.selectOptions(cardName);
  await phone.tapSheetButton(PAY_LABEL);
}

export function findTimeOptions(phone) {
  return phone.findOption(/^\d+:\d\d [AP]M$/);
}
