import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

const AUTOLINKING_SCRIPT = createRequire(import.meta.url).resolve('expo/bin/autolinking');

test.each([
  ['app', 'apple', 'FileDropModule'],
  ['app', 'android', 'jp.kairan.filedrop.FileDropModule'],
  ['dev/app', 'apple', 'FileDropModule'],
  ['dev/app', 'android', 'jp.kairan.filedrop.FileDropModule'],
])('autolinking in %s for %s registers %s', async (project, platform, className) => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [AUTOLINKING_SCRIPT, 'resolve', '--platform', platform, '--json'],
    { cwd: new URL(`../../${project}`, import.meta.url) },
  );

  const fileDropModule = JSON.parse(stdout).modules.find(
    ({ packageName }) => packageName === 'file-drop',
  );
  expect(JSON.stringify(fileDropModule)).toContain(`"${className}"`);
});
