/** The only login that the fake cloud accepts, at any address. */
export const FAKE_WEBDAV_LOGIN = { username: 'listener', password: 'murmuration' };
