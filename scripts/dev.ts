// The demo server, restarted on save, and both pages with hot reloading.
import {createServer} from 'vite';
import {fromRoot, runNode, toolPath} from './lib/tools';

const port = process.env.PORT ?? '3000';

for (const [page, config] of [
  ['app', 'vite.config.mts'],
  ['desk', 'vite.config.ts'],
] as const) {
  const vite = await createServer({
    configFile: fromRoot(page, config),
    clearScreen: false,
    server: {
      // A page calls its own origin, so everything else there is the API.
      proxy: {
        [`^/(?!${page}/|$)`]: {target: `http://127.0.0.1:${port}`, ws: true},
      },
    },
  });
  await vite.listen();
  console.log(`The ${page}, reloading on save: ${vite.resolvedUrls?.local[0]}`);
}

const ended = new AbortController();
process.on('exit', () => ended.abort());

const succeeded = await runNode(
  [
    toolPath('tsx'),
    'watch',
    '--clear-screen=false',
    'server/src/cli.ts',
    'demo',
  ],
  {env: {...process.env, PORT: port}, signal: ended.signal},
);
process.exit(succeeded ? 0 : 1);
