/** Equal to the versions in package.json and both native projects; `npm run test:native` checks that. */
export const APP_VERSION = '1.0.0';
