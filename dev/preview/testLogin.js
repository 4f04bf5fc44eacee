import axios from 'axios';

import {startStoredSession} from '../../src/session/storedSession';

/** Signs in, without a code, as the identifier in `?login=`. */
export async function signInFromQueryString(apiUrl) {
  const identifier = new URLSearchParams(location.search).get('login');
  if (identifier) {
    const response = await axios.post(`${apiUrl}/dev/sessions`, {identifier});
    await startStoredSession(response.data);
  }
}
