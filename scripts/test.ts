// Every check and every test, ending in one line of totals.
import {existsSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {outcomesOfRun, summarise, type Outcome} from './lib/outcomes';
import {findPostgres, startPostgres} from './lib/postgres';
import {fromRoot, runNode, toolPath} from './lib/tools';

const npm = process.env.npm_execpath;
if (!npm) {
  throw new Error('Run this with `npm test`');
}

const outcomes: Outcome[] = [];

for (const script of ['lint', 'typecheck', 'build']) {
  const passed = await runNode([npm, 'run', script]);
  outcomes.push({
    name: `npm run ${script}`,
    result: passed ? 'passed' : 'failed',
  });
}

const reports = mkdtempSync(join(tmpdir(), 'wfs-reports-'));
const postgres =
  !process.env.TEST_DATABASE_URL && findPostgres()
    ? await startPostgres()
    : undefined;
if (postgres) {
  process.env.TEST_DATABASE_URL = postgres.url;
}

// PostgreSQL would outlive an interrupted run, so a signal ends the runner and
// lets the clean-up below happen.
const interrupted = new AbortController();
process.on('SIGINT', () => interrupted.abort());
process.on('SIGTERM', () => interrupted.abort());

async function runTests(
  runner: string,
  cwd: string,
  args: string[],
): Promise<void> {
  console.log(`\n> ${runner}\n`);
  const file = join(reports, `${runner}.json`);
  const succeeded = await runNode(
    [toolPath(runner), ...args, `--outputFile=${file}`],
    {cwd, signal: interrupted.signal},
  );
  const report = existsSync(file)
    ? JSON.parse(readFileSync(file, 'utf8'))
    : undefined;
  outcomes.push(...outcomesOfRun(runner, succeeded, report));
}

try {
  await runTests('jest', fromRoot('app'), ['--json']);
  await runTests('vitest', fromRoot(), [
    'run',
    '--reporter=default',
    '--reporter=json',
  ]);
} finally {
  await postgres?.remove();
  rmSync(reports, {recursive: true});
}

const {lines, passed} = summarise(outcomes, Boolean(process.env.FAIL_ON_SKIP));
console.log(`\n${lines.join('\n')}`);
process.exitCode = passed ? 0 : 1;
