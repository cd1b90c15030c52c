module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // formatjs has class static blocks, and zod has `export * as`. The worklets plugin must be last.
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Paper's index module would load every one of its components at start-up.
    production: { plugins: ['react-native-paper/babel'] },
    // Metro resolves `import()` itself, and Jest runs CommonJS.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
