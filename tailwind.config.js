const { colors, radii, sizes } = require('./src/theme/tokens');

function convertToPixels(tokens) {
  return Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, `${value}px`]));
}

module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    extend: { colors, borderRadius: convertToPixels(radii), spacing: convertToPixels(sizes) },
  },
};
