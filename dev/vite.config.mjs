import {defineConfig} from 'vite';

// Libraries ship their browser builds as .web files. The project has none.
const extensions = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.jsx',
  '.ts',
  '.tsx',
  '.json',
];
// Some libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  publicDir: 'preview/public',
  envPrefix: 'PREEN_API_URL',
  clearScreen: false,
  define: {__DEV__: mode === 'development', global: 'globalThis'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
  server: {host: '127.0.0.1', port: 5173},
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      input: [
        `${import.meta.dirname}/index.html`,
        `${import.meta.dirname}/phone.html`,
      ],
    },
  },
}));
