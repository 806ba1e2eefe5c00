const workspace = name => [
  `@wfs/${name}`,
  `@wfs/${name}/**`,
  `**/${name}/src/**`,
];

const forbidImports = (...groups) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {
          group: groups.flat(),
          message: 'Imports point one way: see docs/architecture.md.',
        },
      ],
    },
  ],
});

const outsideApp = [
  ...workspace('server'),
  ...workspace('desk'),
  '@wfs/domain/schemas',
];

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true, node: true, browser: true},
  ignorePatterns: ['dist/', 'app/android/', 'app/ios/'],
  rules: {curly: 'error'},
  overrides: [
    {files: ['*.js', '*.cjs', '*.mjs'], parser: '@typescript-eslint/parser'},
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['domain/src/**'],
      rules: forbidImports(
        workspace('app'),
        workspace('server'),
        workspace('desk'),
      ),
    },
    {
      files: ['server/src/**'],
      rules: forbidImports(workspace('app'), workspace('desk')),
    },
    {
      files: ['desk/src/**'],
      rules: forbidImports(workspace('app'), workspace('server')),
    },
    {files: ['app/src/**'], rules: forbidImports(outsideApp)},
    {
      files: ['app/src/**'],
      excludedFiles: ['app/src/components/ui/List.tsx'],
      rules: {
        'react/forbid-elements': [
          'error',
          {forbid: [{element: 'FlashList', message: 'use List'}]},
        ],
      },
    },
    {
      files: ['app/src/features/**'],
      rules: forbidImports(outsideApp, [
        'react-native',
        'react-native-*',
        '**/store/**',
        '**/platform/**',
        '**/components/**',
        '**/screens/**',
      ]),
    },
  ],
};
