import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';
import {runReactNative} from './runTools';

const PLATFORMS = ['android', 'ios'];

interface AutolinkingConfig {
  dependencies: Record<string, {platforms: Record<string, object | null>}>;
}

function listNativePackages(): string[] {
  return Object.keys(dependencies).filter(
    packageName =>
      packageName !== 'react-native' &&
      readdirSync(path.join('node_modules', packageName)).some(fileName =>
        fileName.endsWith('.podspec'),
      ),
  );
}

function readCodegenName(packageName: string): string | undefined {
  const manifest: {codegenConfig?: {name: string}} = JSON.parse(
    readFileSync(
      path.join('node_modules', packageName, 'package.json'),
      'utf8',
    ),
  );
  return manifest.codegenConfig?.name;
}

export function checkAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(runReactNative(['config']));
  const packageNames = listNativePackages();

  for (const packageName of packageNames) {
    for (const platform of PLATFORMS) {
      if (!config.dependencies[packageName]?.platforms[platform]) {
        throw new Error(`${packageName} is not autolinked on ${platform}`);
      }
    }
  }
  console.log(`Autolinking: ${packageNames.length} packages`);
}

export function checkCodegen(outputDirectory: string): void {
  const specNames = listNativePackages().flatMap(
    packageName => readCodegenName(packageName) ?? [],
  );

  for (const platform of PLATFORMS) {
    const platformDirectory = path.join(outputDirectory, platform);
    runReactNative([
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${platformDirectory}`,
    ]);
    const generatedPaths = readdirSync(platformDirectory, {
      recursive: true,
      encoding: 'utf8',
    });
    const missingNames = specNames.filter(
      name => !generatedPaths.some(filePath => filePath.includes(name)),
    );
    if (missingNames.length > 0) {
      throw new Error(
        `Codegen wrote no ${platform} files for ${missingNames.join(', ')}`,
      );
    }
  }
  console.log(`Codegen: ${specNames.length} specs`);
}
