const resolveForReanimated = require('react-native-reanimated/jest/resolver');

/** Jest requires what Metro imports, so a package that exports only for `import` needs a second try. */
module.exports = (request, options) => {
  try {
    return resolveForReanimated(request, options);
  } catch {
    const conditions = [...(options.conditions ?? []), 'import'];
    return resolveForReanimated(request, { ...options, conditions });
  }
};
