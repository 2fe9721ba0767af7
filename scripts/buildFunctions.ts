import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {build} from 'esbuild';

const FUNCTIONS_DIRECTORY = path.resolve(__dirname, '../functions');

interface BuildOptions {
  outputDirectory: string;
  /** JavaScript that runs before any import of the bundle. */
  banner?: string;
}

interface Manifest {
  dependencies: Record<string, string>;
}

/**
 * Writes a deployable package to `outputDirectory`. The dependencies in
 * functions/package.json stay external; ledger/ and other imports are bundled.
 */
export async function buildFunctions({
  outputDirectory,
  banner = '',
}: BuildOptions): Promise<void> {
  const manifest: Manifest = JSON.parse(
    await readFile(path.join(FUNCTIONS_DIRECTORY, 'package.json'), 'utf8'),
  );
  await build({
    entryPoints: [path.join(FUNCTIONS_DIRECTORY, 'src/index.ts')],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    banner: {js: banner},
  });
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    `${JSON.stringify({...manifest, main: 'index.js'}, null, 2)}\n`,
  );
}

if (require.main === module) {
  void buildFunctions({
    outputDirectory: path.join(FUNCTIONS_DIRECTORY, 'dist'),
  });
}
