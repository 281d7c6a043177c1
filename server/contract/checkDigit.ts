/** Returns the GS1 check digit that follows `digits`. */
export const computeCheckDigit = (digits: string): number => {
  let sum = 0;
  for (let index = 0; index < digits.length; index++) {
    const weight = (digits.length - index) % 2 === 1 ? 3 : 1;
    sum += weight * Number(digits[index]);
  }
  return (10 - (sum % 10)) % 10;
};

export const hasValidCheckDigit = (gtin: string): boolean =>
  String(computeCheckDigit(gtin.slice(0, -1))) === gtin.slice(-1);
