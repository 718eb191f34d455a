module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, and the FormatJS polyfill uses static blocks.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    // react-native-worklets requires its plugin to be last.
    'react-native-worklets/plugin',
  ],
};
