export const metrics = {
  pageMargin: 12,
  cardGap: 12,
  cardPadding: 20,
  cardRadius: 28,
  /** Notices, and blocks inside a card. */
  innerRadius: 20,
  pillRadius: 999,
  controlHeight: 52,
  touchTarget: 48,
  maxContentWidth: 720,
  splitLayoutMinWidth: 768,
  animationDuration: 200,
} as const;

/** Centres page content and limits its line length on wide screens. */
export const pageColumn = {
  width: '100%',
  maxWidth: metrics.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: metrics.pageMargin,
} as const;
