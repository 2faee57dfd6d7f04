const {palettes} = require('@douz/domain/look/colours');

// Each role is a variable that ThemedRoot sets, so no class needs a dark twin.
const roles = Object.keys(palettes.light).map(role => [role, `var(--${role})`]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}']},
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {transparent: 'transparent', ...Object.fromEntries(roles)},
    extend: {maxWidth: {column: '450px'}},
  },
};
