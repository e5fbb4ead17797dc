// Serves the app in a browser through react-native-web. Without --production it rebuilds on change.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import * as esbuild from 'esbuild';

const FONT_DIRECTORY = 'src/assets/fonts';

const { values: options } = parseArgs({
  options: {
    port: { type: 'string' },
    'api-url': { type: 'string' },
    production: { type: 'boolean', default: false },
  },
});
const fontFiles = readdirSync(FONT_DIRECTORY).filter((fileName) => fileName.endsWith('.ttf'));

const buildOptions = {
  entryPoints: [
    'dev/preview/index.js',
    ...fontFiles.map((fileName) => path.join(FONT_DIRECTORY, fileName)),
  ],
  entryNames: '[name]',
  outdir: `build/preview-${options.port}`,
  bundle: true,
  jsx: 'automatic',
  alias: { 'react-native': 'react-native-web' },
  // Navigation, SVG and other UI libraries publish their own browser files.
  resolveExtensions: ['.web.js', '.js', '.json'],
  loader: { '.js': 'jsx', '.png': 'dataurl', '.ttf': 'copy' },
  define: {
    __DEV__: String(!options.production),
    global: 'globalThis',
    PREVIEW_API_URL: JSON.stringify(options['api-url']),
    PREVIEW_FONT_FAMILIES: JSON.stringify(fontFiles.map((fileName) => path.parse(fileName).name)),
  },
  logLevel: 'warning',
};
const serveOptions = {
  host: '127.0.0.1',
  port: Number(options.port),
  fallback: 'dev/preview/index.html',
};

if (options.production) {
  await esbuild.build({ ...buildOptions, minify: true });
  const staticContext = await esbuild.context({});
  await staticContext.serve({ ...serveOptions, servedir: buildOptions.outdir });
} else {
  const buildContext = await esbuild.context({ ...buildOptions, sourcemap: true, write: false });
  await buildContext.serve(serveOptions);
}
