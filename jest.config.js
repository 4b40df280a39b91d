const alias = { '^@/(.*)$': '<rootDir>/src/$1' };

const onNode = (displayName, testMatch) => ({
  displayName,
  testMatch,
  testEnvironment: 'node',
  moduleNameMapper: alias,
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/tests/phone/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/src/tests/support/phoneSetup.ts'],
  moduleNameMapper: { '\\.css$': '<rootDir>/src/tests/support/emptyModule.ts', ...alias },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
});

module.exports = {
  projects: [
    onNode('core', ['<rootDir>/src/tests/{domain,services}/**/*.test.ts']),
    onNode('content', ['<rootDir>/content/tests/**/*.test.ts']),
    onNode('server', ['<rootDir>/server/tests/**/*.test.ts']),
    onPhone('ios'),
    onPhone('android'),
  ],
  testTimeout: 60_000,
  collectCoverageFrom: [
    'src/domain/**/*.ts',
    'src/features/*/services/**/*.ts',
    'src/shell/account.ts',
  ],
  coverageReporters: ['text-summary'],
  coverageThreshold: { global: { branches: 85, functions: 90, lines: 90, statements: 90 } },
};
