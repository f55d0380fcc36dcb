const ESM_PACKAGES = [
  '@shopify/flash-list',
  'lucide-react-native',
  'sonner-native',
  'immer',
  'uuid',
  '@noble',
  'change-case',
  'sql-template-tag',
  'marked',
  '@exodus',
  'yaml',
  'fflate',
  'smol-toml',
];

function createProject(platform) {
  const { transform, transformIgnorePatterns, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  delete preset.passWithNoTests;
  delete preset.watchPlugins;
  const [nodeModulesPattern, ...otherPatterns] = transformIgnorePatterns;

  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [nodeModulesPattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`), ...otherPatterns],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1.5GB',
};
