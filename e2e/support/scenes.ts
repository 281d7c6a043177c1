import { expect } from '@playwright/test';

import type { AppDriver } from './createAppDriver';

/** The title of a medication in each state. */
export const SAMPLE_TITLES = {
  gradeA: 'CALMOREX 1000 mg',
  sameSubstance: 'RHUMAVIL',
  withLeaflet: 'ALLERZINE',
  toAvoid: 'TUSSIVAL',
  range: 'ARTHRAVIS',
  earlierGrade: 'SEDAVIL',
  generic: 'PARACÉTAMOL ORSANE',
  valueWithoutGrade: 'DREPAXIS',
  withdrawn: 'HEPATORA',
  longName: 'LÉVODOPA',
  manyBoxes: 'THYRONEL',
};

export const REAL_TITLES: Titles = {
  gradeA: 'DOLIPRANE 1000 mg',
  sameSubstance: 'DAFALGAN CODEINE',
  withLeaflet: 'CETIRIZINE BIOGARAN 10 mg',
  toAvoid: 'TOPLEXIL',
  range: 'OZEMPIC 0,5 mg',
  earlierGrade: 'VALIUM 10 mg/2 ml',
  generic: 'IBUPROFENE BIOGARAN 400 mg',
  valueWithoutGrade: 'ADAKVEO',
  withdrawn: 'OCALIVA',
  longName: 'INFANRIX hexa',
  manyBoxes: 'ZOLGENSMA',
};

type Titles = typeof SAMPLE_TITLES;
type Scene = (app: AppDriver, titles: Titles) => Promise<unknown>;

const startThen =
  (scene: Scene): Scene =>
  async (app, titles) => {
    await app.start();
    await scene(app, titles);
  };

const waitForText = (app: AppDriver, text: string | RegExp) =>
  expect(app.getText(text).first()).toBeVisible();

const openScanner = (app: AppDriver) => app.pressButton(app.t('home:scan'));
const openSettings = (app: AppDriver) => app.pressButton(app.t('home:settings'));

const openLeaflet = async (app: AppDriver, title: string) => {
  await app.openMedication(title);
  await app.pressButton(app.t('medication:readLeaflet'));
};

const searchLeaflet = async (app: AppDriver, title: string, query: string) => {
  await openLeaflet(app, title);
  await app.page.getByRole('searchbox', { name: app.t('leaflet:search.label') }).fill(query);
};

/** Opens and stars four medications, then restarts on Home. */
const fillCabinet = async (app: AppDriver, titles: Titles) => {
  for (const title of [titles.sameSubstance, titles.withLeaflet, titles.toAvoid, titles.gradeA]) {
    await app.openMedication(title);
    await app.pressButton(app.t('favourites:add'));
    await app.launch();
    await expect(app.getButton(app.t('home:scan'))).toBeVisible();
  }
};

const createScanScene = (elementString: string): Scene =>
  startThen(async app => {
    await openScanner(app);
    await app.showSymbol('datamatrix', elementString);
    await expect(app.getButton(app.t('scanner:scanAgain'))).toBeVisible();
  });

const createCameraScene = (camera: 'denied' | 'missing'): Scene =>
  startThen(async app => {
    await app.setControls({ camera });
    await openScanner(app);
    await waitForText(app, app.t('scanner:searchInstead'));
  });

const createSettingsPageScene = (page: 'Glossary' | 'Sources' | 'About'): Scene =>
  startThen(async app => {
    await openSettings(app);
    await app.pressButton(app.t(`settings:links.${page}`));
  });

const medicationScenes = Object.keys(SAMPLE_TITLES).map(state => [
  `medication-${state}`,
  startThen((app, titles) => app.openMedication(titles[state])),
]);

/** Every screen and state, for the screenshots and the accessibility checks. */
export const SCENES: Record<string, Scene> = {
  disclaimer: async app => {
    await app.launch();
    await waitForText(app, app.t('home:disclaimer.accept'));
  },
  'home-downloading': async app => {
    await app.page.route('**/catalog/download*', () => {});
    await app.launch();
    await app.acceptDisclaimer();
    await waitForText(app, /0\s?%/);
  },
  'home-offline': async app => {
    await app.launch({ isOffline: true });
    await app.acceptDisclaimer();
    await waitForText(app, app.t('retry'));
  },
  'home-empty': app => app.start(),
  home: startThen(fillCabinet),
  'search-prompt': startThen(app => app.search('')),
  'search-results': startThen(app => app.search('paracétamol')),
  'search-suggestion': startThen(app => app.search('amoxiciline')),
  scanner: startThen(openScanner),
  'scanner-not-found': createScanScene('^FNC10103400930000007'),
  'scanner-unreadable': createScanScene('^FNC10103400930000000'),
  'scanner-other-product': createScanScene('^FNC10104006381333931'),
  'scanner-denied': createCameraScene('denied'),
  'scanner-no-camera': createCameraScene('missing'),
  'code-entry-error': startThen(async app => {
    await openScanner(app);
    await app.pressButton(app.t('scanner:typeCode'));
    await app.page.getByRole('textbox').fill('34009 300 000 0 7');
    await app.pressButton(app.t('scanner:entry.submit'));
  }),
  ...Object.fromEntries(medicationScenes),
  'glossary-sheet': startThen(async (app, titles) => {
    await app.openMedication(titles.gradeA);
    await app.pressButton(app.t('medication:rating.term'));
    await expect(app.getButton(app.t('close'))).toBeInViewport();
  }),
  leaflet: startThen((app, titles) => searchLeaflet(app, titles.withLeaflet, '')),
  'leaflet-search': startThen((app, titles) =>
    searchLeaflet(app, titles.withLeaflet, 'somnolence'),
  ),
  'leaflet-no-hit': startThen((app, titles) => searchLeaflet(app, titles.withLeaflet, 'xylophone')),
  'leaflet-text-size': startThen(async (app, titles) => {
    await searchLeaflet(app, titles.withLeaflet, '');
    await app.pressButton(app.t('leaflet:textSize.title'));
  }),
  'leaflet-loading': startThen(async (app, titles) => {
    await app.page.route('**/leaflets/*', () => {});
    await openLeaflet(app, titles.withLeaflet);
  }),
  'leaflet-offline': startThen(async (app, titles) => {
    await app.setOffline(true);
    await openLeaflet(app, titles.withLeaflet);
    await waitForText(app, app.t('retry'));
  }),
  'leaflet-server-error': startThen(async (app, titles) => {
    await app.page.route('**/leaflets/*', route => route.fulfill({ status: 500 }));
    await openLeaflet(app, titles.withLeaflet);
    await waitForText(app, app.t('retry'));
  }),
  'history-empty': startThen(app => app.openTab('HistoryTab')),
  history: startThen(async (app, titles) => {
    await fillCabinet(app, titles);
    await app.openTab('HistoryTab');
  }),
  'history-clear': startThen(async (app, titles) => {
    await app.openMedication(titles.gradeA);
    await app.launch();
    await app.openTab('HistoryTab');
    await app.pressButton(app.t('history:clear.open'));
  }),
  'favourites-empty': startThen(app => app.openTab('FavouritesTab')),
  favourites: startThen(async (app, titles) => {
    await fillCabinet(app, titles);
    await app.openTab('FavouritesTab');
  }),
  settings: startThen(openSettings),
  'settings-update-failed': startThen(async app => {
    await openSettings(app);
    await app.setOffline(true);
    await app.pressButton(app.t('catalog:updateNow'));
    await waitForText(app, app.t('catalog:failure.offline'));
  }),
  glossary: createSettingsPageScene('Glossary'),
  sources: createSettingsPageScene('Sources'),
  about: createSettingsPageScene('About'),
};
