import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { type Connect, defineConfig, type Plugin } from 'vite';

const API_URL = process.env.API_URL ?? 'http://127.0.0.1:4000';
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;
const ANIMATION_SOURCE_PATTERN =
  /(apps\/mobile\/src|node_modules\/react-native-(reanimated|worklets|gesture-handler|keyboard-controller))\/.*\.(js|tsx?)$/;
/** How the settings cookie of simulator.ts encodes the offline switch. */
const OFFLINE_COOKIE_FRAGMENT = encodeURIComponent('"isOffline":true');
const WORKLET_PATTERN =
  /['"]worklet['"]|useAnimated|useDerivedValue|react-native-(reanimated|gesture-handler)/;

/** Without this Babel plugin, Reanimated's animations silently do nothing. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    transform: {
      filter: { id: ANIMATION_SOURCE_PATTERN, code: WORKLET_PATTERN },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          // The dependency scan passes sources with their types still in place.
          parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
          plugins: [['react-native-worklets/plugin', { disableSourceMaps: true, omitNativeOnlyData: true }]],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

const routeRequest: Connect.NextHandleFunction = (request, _response, next) => {
  const destination = request.headers['sec-fetch-dest'];
  if (request.url?.startsWith('/api/')) {
    if (request.headers.cookie?.includes(OFFLINE_COOKIE_FRAGMENT)) return void request.socket.destroy();
  } else if (destination === 'iframe' || (destination === 'document' && request.url !== '/')) {
    request.url = '/app.html';
  }
  next();
};

/** Serves the app page at every path but `/`, and drops API connections while the phone is offline. */
function routePreviewRequests(): Plugin {
  return {
    name: 'route-preview-requests',
    configureServer: server => void server.middlewares.use(routeRequest),
    configurePreviewServer: server => void server.middlewares.use(routeRequest),
  };
}

export default defineConfig(({ command }) => {
  const define = { global: 'globalThis', __DEV__: String(command === 'serve') };
  return {
    root: import.meta.dirname,
    appType: 'mpa',
    plugins: [react(), compileWorklets(), routePreviewRequests()],
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [compileWorklets()],
      },
    },
    server: {
      host: '127.0.0.1',
      port: 3000,
      strictPort: true,
      proxy: { '/api/': { target: API_URL, rewrite: path => path.slice('/api'.length) } },
    },
    build: {
      chunkSizeWarningLimit: 5000,
      rolldownOptions: {
        input: ['index.html', 'app.html'],
        moduleTypes: MODULE_TYPES,
        checks: { bundlerTimings: false },
      },
    },
  };
});
