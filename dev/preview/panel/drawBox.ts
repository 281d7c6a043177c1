import { toCanvas } from 'bwip-js/browser';

export type Symbology = 'DataMatrix' | 'EAN-13';

/** Draws the end of a box with a real symbol for a 13-digit `code`, and returns the image's URL. */
export const drawBox = (code: string, symbology: Symbology): string => {
  const symbol = toCanvas(
    document.createElement('canvas'),
    symbology === 'EAN-13'
      ? { bcid: 'ean13', text: code, scale: 4, includetext: true }
      : // Unlike `gs1datamatrix`, this form also encodes a wrong check digit.
        { bcid: 'datamatrix', text: `^FNC1010${code}1728123110A1`, parsefnc: true, scale: 5 },
  );
  const box = Object.assign(document.createElement('canvas'), { width: 520, height: 340 });
  const context = box.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = '#F1EFE8';
  context.fillRect(0, 0, box.width, box.height);
  const top = (box.height - symbol.height) / 2;
  context.drawImage(symbol, symbology === 'EAN-13' ? (box.width - symbol.width) / 2 : 36, top);
  if (symbology === 'DataMatrix') {
    context.fillStyle = '#222222';
    context.font = '22px monospace';
    [`PC 0${code}`, 'EXP 12/2028', 'LOT A1'].forEach((line, index) =>
      context.fillText(line, symbol.width + 60, top + 30 + index * 36),
    );
  }
  return box.toDataURL();
};
