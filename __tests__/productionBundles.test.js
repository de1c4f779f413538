import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '..');
const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'build/source-maps');
const EXPORT_TIMEOUT_MS = 20 * 60 * 1000;

function listBundledFiles(platform) {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(directory, name), 'utf8')).sources);
}

beforeAll(() => {
  const exportArguments = ['export', '--source-maps', '--no-bytecode', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      JEST_WORKER_ID: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: 'pipe',
  });
}, EXPORT_TIMEOUT_MS);

test.each(['android', 'ios', 'web'])('the %s bundle has the real services and no stand-in', (platform) => {
  const bundledFiles = listBundledFiles(platform);
  expect(bundledFiles).toContain('/services/deviceServices.js');
  expect(bundledFiles.filter((path) => /^\/(dev|__tests__|e2e|scripts)\//.test(path))).toEqual([]);
});
