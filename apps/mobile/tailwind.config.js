const { colors } = require('./src/components/ui/colors');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...colors },
    fontFamily: {
      display: ['Fraunces'],
      body: ['SourceSans'],
      strong: ['SourceSansSemiBold'],
      heavy: ['SourceSansBold'],
    },
    extend: { maxWidth: { phone: '480px' } },
  },
};
