/** The dev server's default address. `npm run android` forwards its port to the device. */
export const DEV_API_URL = 'http://127.0.0.1:3000';
