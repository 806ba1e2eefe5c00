import {defineConfig} from 'vitest/config';

/** Everything that runs in Node. The phone app's own tests run under Jest. */
export default defineConfig({
  test: {
    testTimeout: 180_000,
    hookTimeout: 120_000,
    projects: ['domain', 'server', 'desk', 'examples', 'e2e'].map(name => ({
      extends: true,
      test: {name, include: [`${name}/**/*.test.ts`]},
    })),
  },
});
