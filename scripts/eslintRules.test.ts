import { ESLint } from 'eslint';

const eslint = new ESLint();

const listRestrictions = async (filePath, code) => {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  const ruleless = messages.filter(message => message.ruleId === null);
  expect(ruleless).toEqual([]);
  return messages.filter(message => message.ruleId.includes('no-restricted-'));
};

// The first call loads every plugin.
beforeAll(() => listRestrictions('src/shared/a.ts', ''), 180_000);

describe('import boundaries', () => {
  it.each([
    ['src/app/a.ts', '../../App'],
    ['src/screens/home/a.ts', '../../app/store'],
    ['src/widgets/home/a.ts', '../../screens/home/HomeScreen'],
    ['src/features/search/a.ts', '../../widgets/home/Header'],
    ['src/shared/a.ts', '../features/search/searchMedications'],
    ['src/shared/ui/deep/a.ts', '../../../app/navigation/types'],
    ['src/native/a.ts', '../features/catalog/catalogSlice'],
    ['src/native/a.ts', '@env'],
    ['src/app/a.ts', '@env'],
    ['src/app/a.ts', '../native/createNativeServices'],
    ['src/screens/scanner/a.ts', '../../native/camera/CameraView'],
    ['App.tsx', './src/native/createNativeServices'],
    ['src/features/storage/a.ts', 'react-native-mmkv'],
    ['src/screens/scanner/a.ts', 'react-native-vision-camera-barcode-scanner'],
    ['src/features/catalog/a.ts', '@op-engineering/op-sqlite'],
    ['src/features/catalog/a.ts', '../../../dev/wrapSqlJsDatabase'],
    ['src/features/catalog/a.ts', '../../../test/createTestCatalog'],
    ['src/features/catalog/a.ts', '../../../server/src/http/createApp'],
    ['src/features/catalog/a.ts', 'node:fs'],
    ['src/shared/ui/a.ts', 'lucide-react-native'],
    ['index.js', './dev/preview/createPreviewServices'],
  ])('refuses in %s an import of %s', async (filePath, source) => {
    expect(await listRestrictions(filePath, `import { a } from '${source}';`)).toHaveLength(1);
  });

  it.each([
    ['index.js', './src/native/createNativeServices'],
    ['index.js', '@env'],
    ['App.tsx', './src/app/RootNavigator'],
    ['src/app/navigation/a.ts', '../../screens/home/HomeScreen'],
    ['src/screens/home/a.ts', '@react-navigation/native'],
    ['src/features/search/a.ts', '../catalog/catalogSlice'],
    ['src/features/search/a.ts', '../../shared/services/AppServices'],
    ['src/features/search/a.ts', '../../../server/contract/normalizeSearchText'],
    ['src/native/a.ts', 'react-native-mmkv'],
    ['src/shared/ui/a.ts', 'lucide-react-native/icons/star'],
    ['src/features/search/a.test.ts', '../../../test/createTestCatalog'],
    ['dev/preview/a.ts', '../../App'],
  ])('accepts in %s an import of %s', async (filePath, source) => {
    expect(await listRestrictions(filePath, `import { a } from '${source}';`)).toEqual([]);
  });

  it('accepts a type import from the root of the icon library', async () => {
    const code = "import type { LucideIcon } from 'lucide-react-native';";
    expect(await listRestrictions('src/shared/ui/a.ts', code)).toEqual([]);
  });
});

describe('phone code', () => {
  it.each([
    'rows.toSorted()',
    'Object.groupBy(rows, getKey)',
    'new TextDecoder()',
    'crypto.randomUUID()',
    'globalThis.crypto.randomUUID()',
    'new Intl.PluralRules("fr")',
    'AbortSignal.timeout(1)',
    'document.title',
    'window.scrollTo(0, 0)',
    "Platform.OS === 'web'",
    "'web' !== Platform.OS",
    "switch (Platform.OS) { case 'web': }",
    'Platform.select({ web: 1, default: 2 })',
  ])('refuses %s', async code => {
    expect(await listRestrictions('src/features/search/a.ts', code)).toHaveLength(1);
  });

  it("includes the server's contract", async () => {
    expect(await listRestrictions('server/contract/a.ts', 'rows.toSorted()')).toHaveLength(1);
  });

  it('has no web file', async () => {
    expect(await listRestrictions('src/shared/ui/A.web.tsx', 'export {};')).toHaveLength(1);
  });

  it('may compare Platform.OS with a phone platform', async () => {
    expect(await listRestrictions('src/shared/a.ts', "Platform.OS === 'ios'")).toEqual([]);
  });

  it.each(['dev/preview/a.ts', 'e2e/a.spec.ts', 'benchmarks/a.ts', 'scripts/a.ts', 'test/a.ts'])(
    'does not include %s',
    async filePath => {
      expect(await listRestrictions(filePath, '[document.title].toSorted()')).toEqual([]);
    },
  );
});

describe('tests', () => {
  it("may not mock the app's modules", async () => {
    expect(await listRestrictions('src/app/a.test.ts', "jest.mock('./store')")).toHaveLength(1);
  });

  it('may mock a library', async () => {
    expect(await listRestrictions('src/native/a.test.ts', "jest.mock('axios')")).toEqual([]);
  });
});
