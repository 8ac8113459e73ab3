/** Exports the iOS and Android bundles, and fails if one holds a module from outside the app. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = '.cache/bundles';
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|e2e|benchmarks|scripts)\/|^\/?(app|src)\/.*\.test\.tsx?$/;

function listSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
}

execSync(`expo export --source-maps --no-bytecode --no-minify --output-dir ${OUTPUT_DIRECTORY}`, {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
});

for (const platform of PLATFORMS) {
  const sources = listSources(platform);
  // This also proves that the paths have the form that the pattern expects.
  if (!sources.some((source) => /^\/?registerApp\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list registerApp.tsx.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/.`);
}
