const {transformSync} = require('esbuild');

/** A Jest transformer for standard syntax: no Flow, worklets or hoisted `jest.mock`. */
module.exports = {
  process(source, filePath) {
    const {code, map} = transformSync(source, {
      sourcefile: filePath,
      loader: filePath.endsWith('.ts') ? 'ts' : 'jsx',
      format: 'cjs',
      target: 'node20',
      // Jest's module registry sees only `require`.
      supported: {'dynamic-import': false},
      sourcemap: true,
    });
    return {code, map};
  },
};
