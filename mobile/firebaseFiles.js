const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

const folder = process.env.FIREBASE_DIR ?? __dirname;
const android = resolve(folder, 'google-services.json');
const ios = resolve(folder, 'GoogleService-Info.plist');

/** The operator's Firebase files, or null when crash reports are left out of the build. */
exports.firebaseFiles = existsSync(android) && existsSync(ios) ? { android, ios } : null;
