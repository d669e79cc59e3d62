import { existsSync, readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import reactNative from 'eslint-plugin-react-native';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const root = import.meta.dirname;
const app = './mobile/src';
const server = './server/src';

const entriesOf = (folder) =>
  existsSync(`${root}/${folder}`) ? readdirSync(`${root}/${folder}`) : [];

/** Forbids each layer to import any layer listed after it. */
const layered = (base, layers) =>
  layers.slice(0, -1).map((layer, index) => ({
    target: `${base}/${layer}`,
    from: layers.slice(index + 1).map((higher) => `${base}/${higher}`),
    message: `Imports run one way: ${layers.toReversed().join(' → ')}.`,
  }));

/** Forbids the entries of a folder to import one another. */
const isolated = (folder, message) =>
  entriesOf(folder).map((entry) => ({
    target: `${folder}/${entry}`,
    from: folder,
    except: [`./${entry}`],
    message,
  }));

const zones = [
  { target: './core', from: ['./server', './mobile'], message: 'The core imports neither side.' },
  { target: server, from: './mobile', message: 'Share code through the core.' },
  { target: app, from: './server', message: 'Share code through the core.' },
  ...layered(server, ['db', 'http', 'auth', 'features', 'demo', 'cli']),
  ...layered(app, [
    'lib',
    'store',
    'components/ui',
    'services',
    'components/shared',
    'features',
    'navigation',
  ]),
  ...isolated(`${app}/features`, 'Lift shared code to components/shared, services or lib.'),
  ...isolated(`${app}/store`, 'Combine stores in a hook or a service.'),
  {
    target: [
      `${app}/{store,components,navigation}/**`,
      `${app}/features/*/{screens,components}/**`,
    ],
    from: `${app}/services/api/client.ts`,
    message: "Reach the server through a feature's api.ts or services/queries.",
  },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/*.generated.ts', 'mobile/{ios,android}', 'data']),
  { files: ['mobile/**'], extends: [expo] },
  { files: ['**/*.{ts,tsx,js}'], extends: [tseslint.configs.strict] },
  {
    files: ['{core,server,mobile}/src/**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: root } },
    rules: { '@typescript-eslint/switch-exhaustiveness-check': 'error' },
  },
  {
    plugins: { layers: importPlugin },
    settings: {
      'import/resolver': { typescript: { project: `${root}/mobile/tsconfig.json` } },
    },
    rules: {
      'layers/no-restricted-paths': ['error', { basePath: root, zones }],
      'no-empty': 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], MemberExpression[object.name='Math'][property.name='random']",
          message: 'The core has no clock or randomness of its own: take it as an argument.',
        },
      ],
    },
  },
  {
    files: ['mobile/src/**/*.tsx'],
    plugins: { 'react-native': reactNative },
    rules: { 'react-native/no-color-literals': 'error', 'react/jsx-no-literals': 'error' },
  },
  {
    files: ['mobile/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  {
    files: ['mobile/*.js', 'mobile/test/**', 'mobile/src/lib/crashReports.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
