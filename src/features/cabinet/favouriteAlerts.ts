import type { ShortageStatus } from '../../../server/contract/catalogRows';
import type { Database } from '../../shared/services/AppServices';
import { type Favourite, selectFavourites, setKnownAlerts } from '../favourites/favouritesSlice';
import { findMedicationDetail } from '../medication/medicationDetail';
import type { MedicationAlert } from '../medication/medicationSummary';
import { filterCurrentNotices } from '../medication/officialNotices';
import type { AppThunk } from '../store/store';

type AlertKind = MedicationAlert | ShortageStatus | 'safetyNotice';

const SEVERITIES = ['serious', 'supply', 'information'] as const;

export type AlertSeverity = (typeof SEVERITIES)[number];

/** A quarter of all medications have a safety notice, so it must not look like an emergency. */
const SEVERITY_BY_KIND: Record<AlertKind, AlertSeverity> = {
  withdrawn: 'serious',
  suspended: 'serious',
  agencyAlert: 'serious',
  avoid: 'serious',
  outOfStock: 'supply',
  supplyTension: 'supply',
  discontinued: 'supply',
  safetyNotice: 'information',
};

/** An `id` holds no wording or link, so an edit of an alert does not announce it again. */
type Alert = { id: string; kind: AlertKind };

type FavouriteAlerts = { favourite: Favourite; kinds: AlertKind[]; severity: AlertSeverity };

/** Returns the current alerts, the most serious first. */
const listAlerts = (database: Database, cis: string): Alert[] => {
  const detail = findMedicationDetail(database, cis);
  if (detail === null) {
    return [];
  }
  const kinds = [...detail.summary.alerts, ...detail.shortages.map(({ status }) => status)];
  const safetyAlerts = filterCurrentNotices(detail.safetyNotices).map(({ start_date }): Alert => ({
    id: `safetyNotice:${start_date}`,
    kind: 'safetyNotice',
  }));
  return [...kinds.map(kind => ({ id: kind, kind })), ...safetyAlerts];
};

export const listAlertIds = (database: Database, cis: string): string[] =>
  listAlerts(database, cis).map(({ id }) => id);

/** Returns the favourites with alerts that the user has not been told of, by severity. */
export const findNewAlerts = (
  database: Database,
  favourites: readonly Favourite[],
): FavouriteAlerts[] =>
  favourites
    .flatMap(favourite => {
      const kinds = listAlerts(database, favourite.cis)
        .filter(({ id }) => !favourite.knownAlertIds.includes(id))
        .map(({ kind }) => kind);
      const [firstKind] = kinds;
      return firstKind
        ? { favourite, kinds: [...new Set(kinds)], severity: SEVERITY_BY_KIND[firstKind] }
        : [];
    })
    .sort((a, b) => SEVERITIES.indexOf(a.severity) - SEVERITIES.indexOf(b.severity));

export const acknowledgeAlerts = (database: Database, cis: string) =>
  setKnownAlerts({ cis, alertIds: listAlertIds(database, cis) });

/** Runs after an update, so that an alert that is lifted and later returns is announced again. */
export const pruneKnownAlerts =
  (database: Database): AppThunk =>
  (dispatch, getState) => {
    for (const { cis, knownAlertIds } of selectFavourites(getState())) {
      const alertIds = listAlertIds(database, cis).filter(id => knownAlertIds.includes(id));
      if (alertIds.length < knownAlertIds.length) {
        dispatch(setKnownAlerts({ cis, alertIds }));
      }
    }
  };
