/** Throws unless `environment` has the build config that a release bundle needs. */
function assertReleaseConfig({ BACKEND_URL = '', API_KEY = '' }) {
  // The client appends its paths to this value, so it can have no query or fragment.
  if (!/^https:\/\/[^\s?#]+$/.test(BACKEND_URL) || !URL.canParse(BACKEND_URL)) {
    throw new Error(
      'A release needs BACKEND_URL to be an https:// URL without query or fragment, ' +
        `but it is "${BACKEND_URL}". See docs/release.md.`,
    );
  }
  if (!/^[!-~]+$/.test(API_KEY)) {
    throw new Error(
      "A release needs API_KEY to be one of the server's API_KEYS, in ASCII without spaces. " +
        'See docs/release.md.',
    );
  }
}

module.exports = { assertReleaseConfig };
