// Picks the build of each package that Metro would. Jest's own choice is the one for Node.
module.exports = (request, options) =>
  options.defaultResolver(request, {
    ...options,
    conditions: options.conditions?.filter((name) => name !== 'node'),
    mainFields: options.conditions?.includes('react-native') ? ['react-native', 'browser', 'main'] : ['main'],
  });
