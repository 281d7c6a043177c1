import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../../test/sampleSources.ts';
import { loadContent } from './loadContent.ts';
import { MAX_CONTENT_FILE_BYTES } from './readYamlFile.ts';

const GLOSSARY = `terms:
  - id: service-medical-rendu
    termFr: Service médical rendu
    termEn: Medical Benefit
    definitionFr: Avis officiel.
    definitionEn: An official opinion.
  - id: oedeme
    termFr: Œdème
    termEn: Swelling
    variants: [œdèmes]
    definitionFr: >
      Gonflement
      du corps.
    definitionEn: Swelling.
    seeAlso: [service-medical-rendu]
`;

const RULE = `  - substance: finastéride
    strengths: [1 mg]
    cis: [90000001]
    reasonFr: Raison.
    reasonEn: Reason.
    year: 2026
    url: https://example.org/page
    updatedAt: 2025-12-01
    evidence:
      listing: https://example.org/listing
      harm: https://example.org/harm
`;

const AVOID_LIST = `url: https://example.org/list\nupdatedAt: 2025-12-01\nrules:\n${RULE}`;

const loadFiles = async files => {
  const sourceDirectory = createTemporaryDirectory();
  await mkdir(path.join(sourceDirectory, 'content'));
  for (const [fileName, content] of Object.entries(files)) {
    await writeFile(path.join(sourceDirectory, 'content', fileName), content);
  }
  return loadContent({ sourceDirectory });
};

const loadTransformedFiles = transformText =>
  loadFiles({
    'glossary.yaml': transformText(GLOSSARY),
    'avoid-list.yaml': transformText(AVOID_LIST),
  });

describe('loadContent', () => {
  it('converts a term to a catalog row', async () => {
    const { glossaryRows } = await loadFiles({ 'glossary.yaml': GLOSSARY });

    expect(glossaryRows[1]).toEqual({
      id: 'oedeme',
      term_fr: 'Œdème',
      term_en: 'Swelling',
      variants: '["œdèmes"]',
      definition_fr: 'Gonflement du corps.',
      definition_en: 'Swelling.',
      see_also: '["service-medical-rendu"]',
    });
  });

  it('reads a CIS and a date as text, and a year as a number', async () => {
    const { avoidList } = await loadFiles({ 'avoid-list.yaml': AVOID_LIST });

    expect(avoidList.rules).toMatchObject([
      { cis: ['90000001'], updatedAt: '2025-12-01', year: 2026 },
    ]);
  });

  it.each([
    ['a BOM', text => `\uFEFF${text}`],
    ['CRLF', text => text.replaceAll('\n', '\r\n')],
    ['decomposed accents', text => text.normalize('NFD')],
  ])('gives the same result with %s', async (_description, transformText) => {
    expect(await loadTransformedFiles(transformText)).toEqual(await loadTransformedFiles(String));
  });

  it.each(['latin1', 'utf16le'])('refuses a file encoded as %s', async encoding => {
    await expect(
      loadFiles({ 'avoid-list.yaml': Buffer.from(AVOID_LIST, encoding) }),
    ).rejects.toThrow('avoid-list.yaml: the encoding is not UTF-8');
  });

  it('refuses a file past the size limit', async () => {
    await expect(
      loadFiles({ 'glossary.yaml': '#'.repeat(MAX_CONTENT_FILE_BYTES + 1) }),
    ).rejects.toThrow(`the limit is ${MAX_CONTENT_FILE_BYTES}`);
  });

  it.each([
    ['Avis officiel.', 'Avis : officiel.', /:5: invalid YAML: .*quote a value/],
    ['termEn: Swelling', 'termEn:\u00A0Swelling', /:9: invalid YAML: .*no-break space/],
    [GLOSSARY, '', ':1: the file is empty'],
    ['Avis officiel.', '*avis', ':5: the alias *avis is not supported'],
    ['    termEn: Swelling', '    termFr: Swelling', ':9: invalid YAML: Map keys must be unique'],
    ['termEn: Swelling', 'termEN: Swelling', ':9: entry "oedeme": Unrecognized key: "termEN"'],
    ['    termEn: Swelling\n', '', ':7: entry "oedeme": termEn: is required'],
    ['termEn: Swelling', 'termEn:', ':9: entry "oedeme": termEn: must not be empty'],
    ['id: oedeme', 'id: service-medical-rendu', /:7: entry .*: duplicate id/],
    ['[œdèmes]', '[OEDEME]', ':10: entry "oedeme": variants: duplicate spelling "OEDEME"'],
    ['[service-medical-rendu]', '[smr]', ':15: entry "oedeme": seeAlso: no entry has the id "smr"'],
    ['[service-medical-rendu]', '[oedeme]', /:15: .*cannot link to itself/],
    [/service-medical-rendu/g, 'smr', 'requires an entry with the id "service-medical-rendu"'],
  ])('locates the glossary error in case %#', async (original, replacement, expected) => {
    await expect(
      loadFiles({ 'glossary.yaml': GLOSSARY.replace(original, replacement) }),
    ).rejects.toThrow(expected);
  });

  it.each([
    ['strengths:', 'strength:', ':5: entry "finastéride": Unrecognized key: "strength"'],
    ['[1 mg]', '[]', ':5: entry "finastéride": strengths: must not be an empty list'],
    [' [1 mg]', '', /:5: .*strengths: .*expected array/],
    ['[1 mg]', '[2,5 mg]', /:5: .*quote a value with a decimal comma/],
    ['[90000001]', '[9000]', /:6: .*expected a CIS of 8 digits/],
    ['cis:', 'fallbackCis:', ':6: entry "finastéride": fallbackCis: requires routes or forms'],
    ['year: 2026', 'year: 26', /:9: .*expected a year of 4 digits/],
    ['https://example.org/page', 'javascript:void(0)', /:10: .*expected an http or https URL/],
    ['    updatedAt: 2025-12-01', '    updatedAt: 01/12/2025', /:11: .*YYYY-MM-DD/],
    [/ +harm:.*\n/, '', ':12: entry "finastéride": evidence.harm: is required'],
    [/$/, RULE.replace('finastéride', 'FINASTERIDE'), /:15: .*duplicate rule/],
  ])('locates the avoid list error in case %#', async (original, replacement, expected) => {
    await expect(
      loadFiles({ 'avoid-list.yaml': AVOID_LIST.replace(original, replacement) }),
    ).rejects.toThrow(expected);
  });
});

describe("the server's own content", () => {
  it('has at least 300 glossary terms', async () => {
    const { glossaryRows } = await loadFiles({});

    expect(glossaryRows.length).toBeGreaterThanOrEqual(300);
  });

  it('has only rules from the 2024 edition or later that link to the journal', async () => {
    const { avoidList } = await loadFiles({});

    const invalidRules = avoidList.rules.filter(
      ({ year, url }) => year < 2024 || !/(^|\.)prescrire\.org$/.test(new URL(url).hostname),
    );

    expect(invalidRules).toEqual([]);
  });

  it('has fallbackCis in every rule that is restricted by route or form', async () => {
    const { avoidList } = await loadFiles({});

    const invalidRules = avoidList.rules.filter(
      ({ routes, forms, fallbackCis }) => (routes || forms) && !fallbackCis,
    );

    expect(invalidRules).toEqual([]);
  });
});
