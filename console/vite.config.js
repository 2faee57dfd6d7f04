import react from '@vitejs/plugin-react';
import autoprefixer from 'autoprefixer';
import tailwind from 'tailwindcss';
import {defineConfig} from 'vite';

const root = import.meta.dirname;
const serverUrl = process.env.DOUZ_SERVER_URL;

export default defineConfig({
  root,
  base: '/console/',
  plugins: [react()],
  css: {
    postcss: {
      plugins: [tailwind(`${root}/tailwind.config.js`), autoprefixer()],
    },
  },
  // Pages load on demand. The first file is the libraries that all of them use.
  build: {chunkSizeWarningLimit: 1400},
  // The built pages are served by the API's own server. Vite's has to pass calls on.
  server: {proxy: serverUrl ? {'^/(?!console|$)': serverUrl} : undefined},
});
