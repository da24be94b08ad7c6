import { spawnSync } from 'node:child_process';

// ESLint runs in a child process, since Jest cannot load the ES module eslint.config.mjs.
function listViolatedRules(code: string, filePath: string): string[] {
  const args = ['--stdin', '--stdin-filename', filePath, '--format', 'json'];
  const { stdout } = spawnSync('node_modules/.bin/eslint', args, { input: code, encoding: 'utf8' });
  return JSON.parse(stdout)[0].messages.map(({ ruleId }: { ruleId: string }) => ruleId);
}

const CODE_WITH_MISSING_APIS =
  'export const values = [crypto.randomUUID(), new Intl.ListFormat()];';

test('rejects APIs that Hermes lacks in app code', () => {
  expect(listViolatedRules(CODE_WITH_MISSING_APIS, 'src/domain/example.ts')).toEqual([
    'no-restricted-globals',
    'no-restricted-properties',
  ]);
});

test('allows the same APIs in server code', () => {
  expect(listViolatedRules(CODE_WITH_MISSING_APIS, 'server/example.ts')).toEqual([]);
});
