// The demo server, restarted on save, and both pages with hot reloading.
import {createInterface} from 'node:readline';
import {createServer, type Plugin} from 'vite';
import {startProcess} from './lib/processes';
import {fromRoot, toolPath} from './lib/tools';

const port = process.env.PORT ?? '3000';
const api = `http://127.0.0.1:${port}`;

/** A running store keeps the modules that it was made from, so only components can be swapped in place. */
const reloadForLogic: Plugin = {
  name: 'reload-for-logic',
  handleHotUpdate({file, modules, server}) {
    if (modules.length === 0 || !file.endsWith('.ts')) {
      return modules;
    }
    server.ws.send({type: 'full-reload'});
    return [];
  },
};

async function servePage(
  page: string,
  config: string,
  pagePort: number,
): Promise<string> {
  const vite = await createServer({
    configFile: fromRoot(page, config),
    clearScreen: false,
    plugins: [reloadForLogic],
    server: {
      host: '127.0.0.1',
      port: pagePort,
      // A page calls its own origin, so everything else there is the API.
      proxy: {[`^/(?!${page}/|$)`]: {target: api, ws: true}},
    },
  });
  await vite.listen();
  return vite.resolvedUrls!.local[0]!;
}

const app = await servePage('app', 'vite.config.mts', 5173);
const desk = await servePage('desk', 'vite.config.ts', 5174);
console.log(`Starting the server at ${api}. It and both pages reload on save.`);

const server = startProcess(
  process.execPath,
  [
    toolPath('tsx'),
    'watch',
    '--clear-screen=false',
    'server/src/cli.ts',
    'demo',
  ],
  {cwd: fromRoot(), env: {...process.env, PORT: port}},
);
process.on('exit', () => server.stop());

// The server links to the built pages, which are missing or out of date here.
createInterface({input: server.child.stdout!}).on('line', line =>
  console.log(
    line.replace(/http:\S+\/app\/$/, app).replace(/http:\S+\/desk\/$/, desk),
  ),
);
process.exit((await server.ended) ?? 1);
