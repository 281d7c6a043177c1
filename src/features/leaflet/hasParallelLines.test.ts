import { hasParallelLines } from './hasParallelLines';
import { parseBlocks } from './parseBlocks';

const createTable = (firstCell: string, secondCell: string) =>
  parseBlocks(`<table><tr><td>${firstCell}</td><td>${secondCell}</td></tr></table>`, 0)[0];

it('detects several doses beside several labels', () => {
  expect(hasParallelLines(createTable('Adulte<br>Enfant', '<p>2 g</p><p>1 g</p>'))).toBe(true);
});

it('ignores one dose that is stated in several ways', () => {
  expect(hasParallelLines(createTable('Adulte<br>(15 ans)', '1000 mg<br>soit 1 g'))).toBe(false);
});

it('ignores several values for one label', () => {
  expect(hasParallelLines(createTable('Adulte', '2 g le matin<br>1 g le soir'))).toBe(false);
});
