import { ESLint } from 'eslint';

import eslintConfig from '../../../eslint.config';

const LINT_TIMEOUT_MS = 120_000;
const LAYER_RULE = 'import/no-restricted-paths';

jest.setTimeout(LINT_TIMEOUT_MS);

// ESLint loads a config file with import(), which Jest's CommonJS runtime cannot evaluate.
const eslint = new ESLint({
  overrideConfigFile: true,
  overrideConfig: eslintConfig,
  ruleFilter: ({ ruleId }) => ruleId.includes('no-restricted-'),
});

async function listViolatedRules(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map(({ ruleId, message }) => ruleId ?? message);
}

test.each([
  ['study/example.ts', '../stores/learnerStore'],
  ['study/example.js', '../stores/learnerStore'],
  ['study/example.ts', '../content/bankContent'],
  ['services/example.ts', '../stores/learnerStore'],
  ['stores/example.ts', '../hooks/useLearner'],
  ['stores/example.ts', '../services/deviceStorage'],
  ['hooks/example.ts', '../components/Card'],
  ['components/Example.tsx', '../hooks/useLearner'],
  ['components/Example.tsx', '../screens/HomeScreen'],
  ['screens/parts/Example.tsx', '../../navigation/RootNavigator'],
  ['navigation/Example.tsx', '../App'],
  ['utils/example.ts', '../study/bank'],
  ['App.tsx', './services/deviceServices'],
])('%s may not import %s', async (filePath, modulePath) => {
  expect(await listViolatedRules(filePath, `import '${modulePath}';`)).toEqual([LAYER_RULE]);
});

test.each([
  ['index.ts', './services/deviceServices'],
  ['screens/Example.tsx', '../components/Card'],
  ['stores/example.ts', '../services/interfaces'],
  ['study/example.ts', '../utils/collections'],
  ['study/example.ts', 'valibot'],
])('%s may import %s', async (filePath, modulePath) => {
  expect(await listViolatedRules(filePath, `import '${modulePath}';`)).toEqual([]);
});

describe.each(['test/standIns/clock', 'dev/scenarios'])('%s', (modulePath) => {
  test.each([
    'components',
    'constants',
    'content',
    'hooks',
    'i18n',
    'navigation',
    'screens',
    'services',
    'stores',
    'study',
    'utils',
  ])('may not be imported from %s/', async (directory) => {
    expect(await listViolatedRules(`${directory}/example.ts`, `import '../${modulePath}';`)).toEqual([LAYER_RULE]);
  });

  test.each([
    ['index.ts', `import './${modulePath}';`],
    ['App.tsx', `import './${modulePath}';`],
    ['services/example.js', `import '../${modulePath}';`],
    ['services/example.ts', `void import('../${modulePath}');`],
    ['services/example.ts', `require('../${modulePath}');`],
    ['services/example.ts', `export * from '../${modulePath}';`],
  ])('may not be loaded in %s by %s', async (filePath, code) => {
    expect(await listViolatedRules(filePath, code)).toEqual([LAYER_RULE]);
  });
});

test('a component may import a type from study/', async () => {
  expect(await listViolatedRules('components/Example.tsx', "import type { Bank } from '../study/bank';")).toEqual([]);
});

test('a component may not import a value from study/', async () => {
  expect(await listViolatedRules('components/Example.tsx', "import { createBank } from '../study/bank';")).toEqual([
    '@typescript-eslint/no-restricted-imports',
  ]);
});
