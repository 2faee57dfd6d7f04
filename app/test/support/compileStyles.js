const {execFileSync} = require('node:child_process');

/** Tailwind's output for a phone, which Jest's workers inherit. */
module.exports = (_globalConfig, {rootDir}) => {
  process.env.PHONE_CSS = execFileSync(
    'npx',
    ['tailwindcss', '--input', 'global.css'],
    {
      cwd: rootDir,
      env: {...process.env, NATIVEWIND_OS: 'android'},
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
};
