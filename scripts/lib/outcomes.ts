import {relative} from 'node:path';
import {fromRoot} from './tools';

export interface Outcome {
  name: string;
  result: 'passed' | 'failed' | 'skipped';
}

/** The JSON report that Jest and Vitest both write. */
interface TestReport {
  testResults: {
    name: string;
    status: string;
    assertionResults: {fullName: string; status: string}[];
  }[];
}

/**
 * A file that cannot load, or a runner that crashes, fails with no failed test
 * to show for it. That must still count.
 */
function withOwnFailure(
  name: string,
  failed: boolean,
  parts: Outcome[],
): Outcome[] {
  return failed && !parts.some(({result}) => result === 'failed')
    ? [...parts, {name, result: 'failed'}]
    : parts;
}

export function outcomesOfRun(
  runner: string,
  succeeded: boolean,
  report?: TestReport,
): Outcome[] {
  const tests = report?.testResults.flatMap(file => {
    const path = relative(fromRoot(), file.name);
    return withOwnFailure(
      path,
      file.status === 'failed',
      file.assertionResults.map(({fullName, status}) => ({
        name: `${path}: ${fullName}`,
        result: status === 'passed' || status === 'failed' ? status : 'skipped',
      })),
    );
  });
  return withOwnFailure(runner, !succeeded || !tests, tests ?? []);
}

export function summarise(
  outcomes: Outcome[],
  failOnSkip: boolean,
): {lines: string[]; passed: boolean} {
  const named = (result: Outcome['result']): string[] =>
    outcomes.filter(outcome => outcome.result === result).map(({name}) => name);
  const [skipped, failed] = [named('skipped'), named('failed')];

  const lines = skipped.map(name => `Skipped  ${name}`);
  if (skipped.length > 0) {
    lines.push(
      'A skipped test needs Chromium (CHROMIUM_PATH), PostgreSQL (TEST_DATABASE_URL) or the Northwind tables (NORTHWIND_DIR).',
    );
    if (failOnSkip) {
      failed.push('FAIL_ON_SKIP is set and tests were skipped');
    }
  }
  lines.push(
    ...failed.map(name => `Failed   ${name}`),
    `${named('passed').length} passed, ${failed.length} failed, ${skipped.length} skipped`,
  );
  return {lines, passed: failed.length === 0};
}
