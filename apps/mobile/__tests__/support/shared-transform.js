// Jest compiles every file once for each platform, which is most of a first run's time. Outside production, Expo's
// preset compiles a file differently only if it reads `process.env.EXPO_OS`, so all the others share one result.
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const babelJest = require('babel-jest');

exports.createTransformer = (babelOptions) => {
  const own = babelJest.createTransformer(babelOptions);
  const shared = babelJest.createTransformer({
    ...babelOptions,
    caller: { ...babelOptions.caller, platform: 'ios' },
  });
  return {
    canInstrument: true,
    getCacheKey: own.getCacheKey,
    process(source, path, options) {
      if (source.includes('EXPO_OS')) return own.process(source, path, options);
      const folder = join(options.config.cacheDirectory, 'shared-transforms');
      const file = join(
        folder,
        shared.getCacheKey(source, path, { ...options, configString: options.config.rootDir }),
      );
      if (existsSync(file)) return JSON.parse(readFileSync(file, 'utf8'));
      const compiled = shared.process(source, path, options);
      mkdirSync(folder, { recursive: true });
      writeFileSync(`${file}.${process.pid}`, JSON.stringify(compiled));
      renameSync(`${file}.${process.pid}`, file);
      return compiled;
    },
  };
};
