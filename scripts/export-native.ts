import { runExpo } from './expo';

// Bundles the iOS and Android JavaScript, which catches imports that only the web accepts.
// They stay readable JavaScript, so that `npm run test:bundles` can run them in Node.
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
