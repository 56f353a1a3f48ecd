module.exports = {
  arrowParens: 'avoid',
  singleQuote: true,
  trailingComma: 'all',
  overrides: [{ files: '*.yaml', options: { printWidth: 160 } }],
};
