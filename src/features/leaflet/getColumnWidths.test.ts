import { getColumnWidths, sumWidths } from './getColumnWidths';
import { parseBlocks } from './parseBlocks';

const AVAILABLE_WIDTH = 300;

const getWidths = (cellTexts: string[], fontSize = 15) => {
  const cells = cellTexts.map(text => `<td>${text}</td>`).join('');
  const [table] = parseBlocks(`<table><tr>${cells}</tr></table>`, 0);
  return getColumnWidths(table, { availableWidth: AVAILABLE_WIDTH, fontSize });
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
