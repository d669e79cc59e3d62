const { firebaseFiles } = require('./firebaseFiles');

// Firebase's native code stops the app at launch when it has no configuration.
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: firebaseFiles
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
