import type { TextBlock, TextFormat } from '../../features/leaflet/leafletDocument';
import { fonts, textVariants } from '../../shared/theme/typography';

const { reading } = textVariants;

const ROLE_METRICS = {
  heading: { sizeRatio: 1.06, lineHeightRatio: 1.4 },
  subheading: { sizeRatio: 1, lineHeightRatio: 1.45 },
  paragraph: { sizeRatio: 1, lineHeightRatio: reading.lineHeight / reading.fontSize },
};

export const getReadingFontSize = (textScale: number): number => reading.fontSize * textScale;

export const getRoleStyle = (role: TextBlock['role'], paragraphFontSize: number) => {
  const { sizeRatio, lineHeightRatio } = ROLE_METRICS[role];
  const fontSize = paragraphFontSize * sizeRatio;
  return { fontSize, lineHeight: Math.round(fontSize * lineHeightRatio) };
};

export const getFontFamily = (role: TextBlock['role'], format: TextFormat): string => {
  const isBold = format.isBold || role !== 'paragraph';
  if (format.isItalic) {
    return isBold ? fonts.boldItalic : fonts.italic;
  }
  if (role === 'heading') {
    return fonts.bold;
  }
  return isBold ? fonts.semiBold : fonts.regular;
};
