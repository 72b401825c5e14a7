import { Platform } from 'react-native';

/** Declares tests that exist only in the Jest project of `platform`. */
export function describeOnPlatform(platform, declareTests) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, () => {
      declareTests();
    });
  }
}
