import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

/** Lets `files` import only the named folders of src, and none of the `packages`. */
function layer(files, folders, packages = []) {
  const patterns = [
    {
      regex: `^@/(?!(${folders.join('|')})(/|$))`,
      message: `This layer may import only: ${folders.join(', ')}.`,
    },
    { regex: '^\\.\\./(.*/)?(src|server|content/tool)/', message: 'Import src through @/.' },
    ...packages,
  ];
  return {
    files,
    ignores: ['**/tests/**'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

// Inside src, a path that climbs could leave its layer unseen by the rule above.
const climbing = { regex: '^\\.\\./(?!.*\\.css$)', message: 'Import other folders through @/.' };
const platform = {
  regex: '^(react|expo|@expo|@react-native|nativewind|node:)',
  message: 'The domain is plain TypeScript.',
};
const presentation = ['components', 'theme', 'strings'];
const belowFeatures = ['hooks', 'state', 'domain', ...presentation];

// A feature may import only those before it, so features cannot form a cycle.
const features = [
  'sync',
  'decks',
  'bookmarks',
  'account',
  'reminder',
  'widgets',
  'settings',
  'items',
  'study',
  'browse',
  'plan',
  'progress',
  'home',
];
const featureLayers = features.map((feature, index) => {
  const allowed = features.slice(0, index + 1).map((name) => `features/${name}`);
  return layer([`src/features/${feature}/**`], [...allowed, ...belowFeatures], [climbing]);
});

export default typescript.config(
  { ignores: ['dist', 'coverage', '.expo', 'android', 'ios', 'data', 'test-results'] },
  ...typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{src,server,content}/**/*.ts'],
    ignores: ['**/tests/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['**/*.js', '**/tests/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  layer(['src/domain/**'], ['domain'], [climbing, platform]),
  layer(['src/state/**'], ['state', 'domain'], [climbing]),
  layer(['src/infrastructure/**'], ['infrastructure', 'domain', 'theme', 'strings'], [climbing]),
  layer(['src/{theme,strings}/**'], ['theme', 'strings'], [climbing]),
  layer(['src/components/**'], presentation, [climbing]),
  layer(['src/{hooks,features}/**'], belowFeatures, [climbing]),
  ...featureLayers,
  layer(['src/shell/**'], ['features', ...belowFeatures], [climbing]),
  layer(['src/app/**'], ['shell', 'features'], [climbing]),
  layer(['src/app/_layout.tsx'], ['shell', 'infrastructure'], [climbing]),
  layer(['server/**', 'content/**'], ['domain']),
  layer(['server/pages/stylesheet.ts'], ['theme/palettes']),
  prettier,
);
