// Separate from the main Jest run: these tests spawn Expo's CLI and take minutes.
module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/release-checks'],
  testTimeout: 600_000,
  verbose: true,
};
