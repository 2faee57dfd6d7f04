import {palettes} from '@douz/domain/look/colours';
import plugin from 'tailwindcss/plugin';

const roles = Object.keys(palettes.light);
const black = palettes.light['code-ink'];

const variablesOf = scheme => ({
  colorScheme: scheme,
  ...Object.fromEntries(
    roles.map(role => [`--${role}`, palettes[scheme][role]]),
  ),
});

// Each role is a variable that follows the theme, so no class needs a dark twin.
const themes = plugin(({addBase}) =>
  addBase({
    ':root': variablesOf('light'),
    ':root[data-theme="dark"]': variablesOf('dark'),
    '@media (prefers-color-scheme: dark)': {
      ':root[data-theme="system"]': variablesOf('dark'),
    },
    '@media print': {':root[data-theme]': variablesOf('light')},
  }),
);

/** @type {import('tailwindcss').Config} */
export default {
  content: {relative: true, files: ['./src/**/*.{ts,tsx}']},
  plugins: [themes],
  theme: {
    // In rem, so that larger text gets the narrower layout.
    screens: {
      sm: '40rem',
      md: '48rem',
      lg: '64rem',
      xl: '80rem',
      '2xl': '96rem',
    },
    colors: {
      transparent: 'transparent',
      current: 'currentColor',
      ...Object.fromEntries(roles.map(role => [role, `var(--${role})`])),
    },
    extend: {
      fontFamily: {sans: ['Poppins', '"IBM Plex Sans Arabic"', 'sans-serif']},
      fontSize: {
        figure: ['1.5rem', {lineHeight: '2rem', fontWeight: 700}],
        heading: ['1.125rem', {lineHeight: '1.5rem', fontWeight: 700}],
        section: ['1rem', {lineHeight: '1.5rem', fontWeight: 700}],
        body: ['0.875rem', '1.25rem'],
        small: ['0.75rem', '1rem'],
      },
      boxShadow: {
        soft: `0 4px 10px ${black}0d`,
        floating: `0 8px 24px ${black}1f`,
      },
      keyframes: {
        fade: {from: {opacity: 0}},
        rise: {from: {opacity: 0, transform: 'translateY(0.5rem)'}},
      },
      animation: {fade: 'fade 200ms ease-out', rise: 'rise 200ms ease-out'},
    },
  },
};
