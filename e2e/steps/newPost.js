import {createCompletedScenario} from '../factories/scenarios.js';

export async function openNewPost(phone) {
  await phone.tapTab('Profile');
  await phone.tapButton('New post');
}

export async function tagUser(phone, handle) {
  await phone.tapButton('Tag someone');
  await phone.fillField('Search by handle or name', `@${handle}`);
  await phone.tapSheetButton(new RegExp(`@${handle}`));
}

/** Signs in a client whose appointment with `owner` has just been completed. */
export async function launchAfterAppointment(phone) {
  const {owner, service, client, appointment} = await createCompletedScenario(
    phone.server,
  );
  await phone.launchApp({login: client.login});
  await phone.tapTab('Profile');
  return {
    owner,
    service,
    appointmentLink: `preen://bookings/${appointment.id}`,
  };
}
