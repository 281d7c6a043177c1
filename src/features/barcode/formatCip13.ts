/** Groups the digits as boxes print them: 34009 300 000 0 7. Any other code is unchanged. */
export const formatCip13 = (cip13: string): string =>
  cip13.replace(/^(\d{5})(\d{3})(\d{3})(\d)(\d)$/, '$1 $2 $3 $4 $5');
