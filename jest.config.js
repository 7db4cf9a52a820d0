module.exports = {
  testTimeout: 60_000,
  projects: [{ displayName: 'domain', roots: ['<rootDir>/packages', '<rootDir>/scripts'] }],
};
