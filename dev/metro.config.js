// The app's Metro configuration, plus the `web` platform and the pages of the browser preview.
const { readFileSync } = require('node:fs');
const { join } = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');

const appConfig = require('../metro.config');

const webModules = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry': 'react-native-web/dist/modules/AssetRegistry',
};

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const webContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  };
  return context.resolveRequest(webContext, webModules[moduleName] ?? moduleName, platform);
}

function addPreviewPages(metroMiddleware) {
  return (request, response, next) => {
    const isFrame = request.url === '/preview';
    if (!isFrame && !request.headers.accept?.includes('text/html')) {
      return metroMiddleware(request, response, next);
    }
    const fileName = isFrame ? 'frame.html' : 'app.html';
    const page = readFileSync(join(__dirname, 'browser', fileName), 'utf8');
    response.setHeader('Content-Type', 'text/html');
    response.end(page.replace('{{serverUrl}}', `http://127.0.0.1:${process.env.PORT ?? 8080}`));
  };
}

module.exports = mergeConfig(appConfig, {
  resolver: { platforms: [...appConfig.resolver.platforms, 'web'], resolveRequest },
  server: { enhanceMiddleware: addPreviewPages },
  // The default is an absolute path, which gives each checkout its own transform cache.
  transformer: { asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire' },
});
