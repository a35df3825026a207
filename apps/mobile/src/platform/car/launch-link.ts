import Constants from 'expo-constants';
import type { NativeIntent } from 'expo-router';
import { Linking, Platform } from 'react-native';

export const HAS_CARPLAY: boolean = Platform.OS === 'ios' && Constants.expoConfig?.extra?.hasCarPlay === true;

/** With CarPlay's scenes, the link that launched the app reaches React Native's `Linking`, and not Expo's. */
export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ path, initial }) =>
  initial && HAS_CARPLAY ? Linking.getInitialURL().then((url) => url ?? path) : path;
