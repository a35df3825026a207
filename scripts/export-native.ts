import { runExpo } from './expo';

// Bundles the iOS and Android JavaScript, which catches imports that only the web accepts.
// Hermes's compiler has no build for Arm Linux, so bytecode is left out.
await runExpo([
  'export',
  '-p',
  'ios',
  '-p',
  'android',
  '--no-bytecode',
  '--no-minify',
  '--output-dir',
  '.cache/native',
]);
console.log('The iOS and Android bundles were exported.');
