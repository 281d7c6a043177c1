import path from 'node:path';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin, type ProxyOptions } from 'vite';

import { API_PATH, OFFLINE_COOKIE } from './proxySettings.mts';

// The `.web` extensions select the libraries' own browser builds. The app has no such file.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const WORKLET_SOURCE_PATTERN =
  /(\/src\/(app|screens|widgets|shared)\/|react-native-(reanimated|worklets|gesture-handler)\/|@gorhom\/bottom-sheet\/).*\.(js|tsx?)$/;
const WORKLET_CODE_PATTERN = /worklet|reanimated|gesture-handler/i;

const createWorkletsPlugin = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: WORKLET_SOURCE_PATTERN, code: WORKLET_CODE_PATTERN },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
});

const apiProxy: ProxyOptions = {
  target: process.env.API_BASE_URL,
  rewrite: requestPath => requestPath.slice(API_PATH.length),
  bypass(request) {
    if (request.headers.cookie?.includes(`${OFFLINE_COOKIE}=true`)) {
      request.socket.destroy();
      return false;
    }
  },
};

export default defineConfig(({ mode }) => ({
  plugins: [createWorkletsPlugin(), react()],
  define: { global: 'globalThis', __DEV__: String(mode === 'development') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, plugins: [createWorkletsPlugin()] },
  },
  server: { host: '127.0.0.1', proxy: { [`${API_PATH}/`]: apiProxy } },
  build: {
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      checks: { bundlerTimings: false },
      input: ['index.html', 'app.html'].map(page => path.join(import.meta.dirname, page)),
    },
  },
}));
