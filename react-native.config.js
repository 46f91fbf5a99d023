// ML Kit has no binary for an Apple silicon simulator, so a simulator build leaves its pod out.
const isSimulatorBuild = process.env.DEXDAY_IOS_SIMULATOR === '1';

module.exports = {
  dependencies: isSimulatorBuild
    ? { '@react-native-ml-kit/text-recognition': { platforms: { ios: null } } }
    : {},
};
