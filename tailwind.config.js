const palette = require('./src/constants/palette.json');

const themed = Object.keys(palette.light).map(name => [
  name,
  `rgb(var(--${name}) / <alpha-value>)`,
]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of Inter is a family of its own, so `font-bold` picks a file, not a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...palette.fixed, ...Object.fromEntries(themed) },
    extend: {
      fontFamily: {
        regular: 'Inter-Regular',
        medium: 'Inter-Medium',
        semibold: 'Inter-SemiBold',
        bold: 'Inter-Bold',
      },
      opacity: { 13: '0.13' },
      maxWidth: { form: '640px' },
    },
  },
};
