import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const DEVELOPMENT_MODULE_PATTERN =
  /apps\/(preview|server)\/|(mobile|client|domain)\/test\/|\.test\.tsx?$|node_modules\/(react-native-web|react-dom|@testing-library|fast-check)\//;

const outputDirectory = mkdtempSync(join(tmpdir(), 'tracker-bundles-'));
after(() => rmSync(outputDirectory, { recursive: true }));

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', outputDirectory], {
  cwd: join(import.meta.dirname, '../../apps/mobile'),
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_SERVER_URL: 'https://sync.example.com',
  },
});

function readBundleFile(platform, extension) {
  const [path] = globSync(join(outputDirectory, `_expo/static/js/${platform}/*.${extension}`));
  return readFileSync(path);
}

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle is Hermes bytecode`, () => {
    assert.equal(readBundleFile(platform, 'hbc').subarray(0, 8).toString('hex'), HERMES_MAGIC_NUMBER);
  });

  test(`the ${platform} bundle is at most 8 MB`, (context) => {
    const byteCount = readBundleFile(platform, 'hbc').length;

    context.diagnostic(`${byteCount} bytes`);
    assert.ok(byteCount <= 8_000_000);
  });

  test(`the ${platform} bundle holds no preview or test module`, () => {
    const { sources } = JSON.parse(readBundleFile(platform, 'hbc.map').toString());

    assert.ok(sources.some((source) => source.endsWith('apps/mobile/src/app.tsx')));
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source)),
      [],
    );
  });
}
