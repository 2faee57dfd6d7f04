import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {defineConfig} from 'vite';

const source = join(import.meta.dirname, 'src');
const PROGRAMS = /^main\.ts$|^commands.+\.ts$|\.worker\.tsx?$/;

export default defineConfig({
  root: import.meta.dirname,
  logLevel: 'warn',
  ssr: {noExternal: ['@douz/domain']},
  build: {
    ssr: true,
    target: 'node20',
    rolldownOptions: {
      input: readdirSync(source, {recursive: true})
        .filter(file => PROGRAMS.test(file))
        .map(file => join(source, file)),
      // dist/ mirrors src/, so paths relative to a module hold in both.
      output: {
        preserveModules: true,
        preserveModulesRoot: source,
        entryFileNames: '[name].js',
      },
    },
  },
});
