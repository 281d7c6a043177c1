import { expect } from '@playwright/test';

import { SAMPLE_TITLES } from './medicationTitles';
import {
  editStoredDocument,
  fillCabinet,
  openLeaflet,
  openScanner,
  openSettings,
  type Scene,
  searchLeaflet,
  showUnlistedFavourite,
  starMedication,
  startThen,
  waitForText,
} from './sceneSteps';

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
  'home-new-alert': startThen(async (app, titles) => {
    await starMedication(app, titles.toAvoid);
    await editStoredDocument(app, 'favourites', /(?<="knownAlertIds":)\[.*?\]/, '[]');
    await waitForText(app, app.t('favourites:newAlert.open'));
  }),
  'home-outdated': startThen(async app => {
    await app.setOffline(true);
    await editStoredDocument(app, 'catalog', /(?<="checkedAt":")\d{4}/, '2025');
    await waitForText(app, app.t('catalog:outdated.title'));
  }),
  'home-damaged-data': startThen(async (app, titles) => {
    await starMedication(app, titles.gradeA);
    await editStoredDocument(app, 'favourites', /\]$/, '');
    await waitForText(app, app.t('settings:damaged.title'));
  }),
  'search-prompt': startThen(app => app.search('')),
  'search-results': startThen(app => app.search('paracétamol')),
  'search-substance': startThen(app => app.search('paracétamol 1000')),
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
  'medication-official-text': startThen(async (app, titles) => {
    await app.openMedication(titles.gradeA);
    await app.pressButton(app.t('medication:rating.officialText'));
  }),
  'medication-scrolled': startThen(async (app, titles) => {
    await app.openMedication(titles.manyBoxes);
    await app
      .getText(app.t('medication:boxes.title'))
      .first()
      .evaluate(title => title.scrollIntoView({ block: 'center' }));
  }),
  'medication-unlisted': startThen(async (app, titles) => {
    await showUnlistedFavourite(app, titles);
    await app.getText(app.t('noLongerListed')).click();
    await waitForText(app, app.t('medication:unlisted.message'));
  }),
  'glossary-sheet': startThen(async (app, titles) => {
    await app.openMedication(titles.gradeA);
    await app.pressButton(app.t('medication:rating.term'));
    await expect(app.getButton(app.t('close'))).toBeInViewport();
  }),
  leaflet: startThen((app, titles) => searchLeaflet(app, titles.withLeaflet, '')),
  'leaflet-search': startThen((app, titles) =>
    searchLeaflet(app, titles.withLeaflet, 'somnolence'),
  ),
  'leaflet-table': startThen((app, titles) => searchLeaflet(app, titles.gradeA, 'Intervalle')),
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
  'history-undo': startThen(async (app, titles) => {
    await starMedication(app, titles.withLeaflet);
    await starMedication(app, titles.gradeA);
    await app.openTab('HistoryTab');
    await app.swipeRowAway(titles.gradeA);
    await waitForText(app, app.t('history:removed'));
  }),
  'favourites-unlisted': startThen(showUnlistedFavourite),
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
  recovery: startThen(async app => {
    await app.search('');
    // The search normalises its query while it renders.
    await app.page.evaluate('String.prototype.normalize = undefined');
    await app.search('é');
    await waitForText(app, app.t('crash.title'));
  }),
};
