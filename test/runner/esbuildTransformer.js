const path = require('node:path');
const {transformSync} = require('esbuild');

const LOADERS = {'.js': 'jsx', '.mjs': 'jsx', '.ts': 'ts', '.tsx': 'tsx'};

/** A Jest transformer for standard syntax: no Flow, worklets or hoisted `jest.mock`. */
module.exports = {
  process(source, filePath) {
    const {code, map} = transformSync(source, {
      sourcefile: filePath,
      loader: LOADERS[path.extname(filePath)],
      jsx: 'automatic',
      format: 'cjs',
      target: 'node20',
      // Jest's module registry sees only `require`.
      supported: {'dynamic-import': false},
      sourcemap: true,
    });
    return {code, map};
  },
};
