import { getColumnWidths, getPinnedWidth, getSnapOffsets, sumWidths } from './getColumnWidths';
import { parseBlocks } from './parseBlocks';

const AVAILABLE_WIDTH = 300;

const createTable = (cellsHtml: string) =>
  parseBlocks(`<table><tr>${cellsHtml}</tr></table>`, 0)[0];

const getWidths = (cellTexts: string[], fontSize = 15) => {
  const cells = cellTexts.map(text => `<td>${text}</td>`).join('');
  return getColumnWidths(createTable(cells), { availableWidth: AVAILABLE_WIDTH, fontSize });
};

it('stretches a narrow table to the available width', () => {
  expect(sumWidths(getWidths(['Âge', 'Dose']))).toBeCloseTo(AVAILABLE_WIDTH);
});

it('overflows rather than break words', () => {
  expect(sumWidths(getWidths(Array(4).fill('administration')))).toBeGreaterThan(AVAILABLE_WIDTH);
});

it('gives a sentence more width than a number', () => {
  const [numberWidth, sentenceWidth] = getWidths(['2', 'un comprimé le matin et le soir']);
  expect(sentenceWidth).toBeGreaterThan(2 * numberWidth);
});

it('never makes a framed warning scroll', () => {
  expect(getWidths(['hydrochlorothiazide'], 50)).toEqual([AVAILABLE_WIDTH]);
});

it('pins a narrow first column', () => {
  expect(getPinnedWidth(createTable('<td></td>'.repeat(3)), [120, 150, 150], AVAILABLE_WIDTH)).toBe(
    120,
  );
});

it('does not pin a first column that would hide part of another', () => {
  expect(getPinnedWidth(createTable('<td></td>'.repeat(3)), [120, 150, 200], AVAILABLE_WIDTH)).toBe(
    0,
  );
});

it('does not pin a first column that shares a cell with the second', () => {
  const table = createTable('<th colspan="2"></th><th></th>');
  expect(getPinnedWidth(table, [120, 150, 150], AVAILABLE_WIDTH)).toBe(0);
});

describe('getSnapOffsets', () => {
  const columnWidths = [100, 120, 130, 140];

  it('starts a column at the edge of the pinned one, until the last column is whole', () => {
    expect(getSnapOffsets(columnWidths, { pinnedWidth: 100, availableWidth: 300 })).toEqual([
      0, 120, 250,
    ]);
  });

  it('starts a column at the table’s edge when none is pinned', () => {
    expect(getSnapOffsets(columnWidths, { pinnedWidth: 0, availableWidth: 300 })).toEqual([
      0, 100, 220,
    ]);
  });
});
