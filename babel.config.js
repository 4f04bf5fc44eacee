// Release bundles are built with PREEN_API_URL inlined, and send the session token there.
function assertSecureApiUrl(apiUrl) {
  if (!/^https:\/\/.*[^/]$/.test(apiUrl)) {
    throw new Error(
      `PREEN_API_URL (${apiUrl}) must start with https:// and have no trailing slash in a release build`,
    );
  }
}

module.exports = api => {
  if (api.env('production')) {
    assertSecureApiUrl(process.env.PREEN_API_URL);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', {include: ['PREEN_API_URL']}],
    ],
  };
};
