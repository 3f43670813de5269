const { createTransformer } = require('babel-jest');

const compiled = new Map();

// Compiling is most of a run's cost. Outside a release build Babel inlines the platform only as EXPO_OS, so the second
// platform reuses the first one's work on every other file.
exports.createTransformer = ({ platform }) => {
  const babel = createTransformer({ caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } });
  return {
    getCacheKey: babel.getCacheKey,
    process: (source, path, options) => {
      const key = [path, source.includes('EXPO_OS') && platform, source].join('\n');
      if (!compiled.has(key)) compiled.set(key, babel.process(source, path, options));
      return compiled.get(key);
    },
  };
};
