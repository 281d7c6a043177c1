import { InvalidArgumentError } from 'commander';

export const createIntegerParser = (minimum: number, maximum: number) => (text: string) => {
  if (!/^\d+$/.test(text) || Number(text) < minimum || Number(text) > maximum) {
    throw new InvalidArgumentError(`Expected an integer from ${minimum} to ${maximum}.`);
  }
  return Number(text);
};
