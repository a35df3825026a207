import './src/platform/intl';
// Both must be registered before any screen exists: the system can start the app for either alone.
import './src/background';
import 'expo-router/entry';
