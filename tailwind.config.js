const palette = require('./src/constants/palette.json');

const themed = Object.keys(palette.light).map(name => [
  name,
  `rgb(var(--${name}) / <alpha-value>)`,
]);

// Spacing is in pixels and type in rem, so that large text grows the words and not the layout.
const spacing = Array.from({ length: 193 }, (_, half) => [half / 2, `${half * 2}px`]);
const type = (size, leading) => [`${size / 16}rem`, `${leading / 16}rem`];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of Inter is a family of its own, so `font-bold` picks a file, not a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...palette.fixed, ...Object.fromEntries(themed) },
    spacing: { px: '1px', ...Object.fromEntries(spacing) },
    fontSize: {
      tiny: type(12, 16),
      caption: type(13, 18),
      label: type(14, 20),
      body: type(15, 22),
      lead: type(16, 23),
      title: type(18, 24),
      heading: type(21, 27),
      display: type(26, 32),
    },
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
