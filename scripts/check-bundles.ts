// Exports the iOS and Android bundles and fails if either holds a module that must not ship.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const REQUIRED_MODULE = /^\/src\/device\//;
const FORBIDDEN_MODULE = /^\/(dev|e2e)\/|^\/src\/(.*\/)?testing\/|^\/src\/.*\.test\.tsx?$/;

const rootDirectory = path.resolve(__dirname, '..');
const outputDirectory = path.join(rootDirectory, 'dist');

function exportBundles(): void {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // React Native ships its Hermes compiler for Linux on x86-64 only.
  const bytecodeArgs =
    process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  execFileSync('npx', ['expo', 'export', ...platformArgs, ...bytecodeArgs, '--source-maps'], {
    cwd: rootDirectory,
    stdio: 'inherit',
    env: { EXPO_PUBLIC_API_URL: 'https://api.school.example', ...process.env },
  });
}

/** Returns the paths of the bundle's modules from its source map, with the repository root as `/`. */
function listModules(platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

exportBundles();
for (const platform of PLATFORMS) {
  const modules = listModules(platform);
  if (!modules.some((name) => REQUIRED_MODULE.test(name))) {
    throw new Error(`the ${platform} source map lists no module that matches ${REQUIRED_MODULE}`);
  }
  const forbiddenModules = modules.filter((name) => FORBIDDEN_MODULE.test(name));
  if (forbiddenModules.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenModules.join(', ')}`);
  }
  console.log(`${platform}: ${modules.length} modules, none from dev/, e2e/ or tests`);
}
