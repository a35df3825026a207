// Linked into an iOS build, the car library replaces part of React Native's link handling and needs purpose strings.
const carLibrary = { platforms: process.env.CARPLAY === '1' ? {} : { ios: null } };

module.exports = { dependencies: { '@iternio/react-native-auto-play': carLibrary } };
