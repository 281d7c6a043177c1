import dayjs from 'dayjs';

import type { ShortageStatus } from '../../../server/contract/catalogRows';
import type { Database } from '../../shared/services/AppServices';
import { type Favourite, selectFavourites, setKnownAlerts } from '../favourites/favouritesSlice';
import type { AppThunk } from '../store/store';

export type AlertKind =
  'withdrawn' | 'suspended' | 'agencyAlert' | 'avoid' | ShortageStatus | 'safetyNotice';

type Alert = { id: string; kind: AlertKind };

export type FavouriteAlerts = { favourite: Favourite; kinds: AlertKind[] };

// An id holds no wording or link, so an edit of an existing alert does not announce it again.
const ALERTS_QUERY = `
  SELECT 1 AS rank, authorisation_status AS id, authorisation_status AS kind FROM medication
    WHERE cis = ?1 AND authorisation_status IN ('withdrawn', 'suspended')
  UNION SELECT 2, 'agencyAlert', 'agencyAlert' FROM medication WHERE cis = ?1 AND has_agency_alert
  UNION SELECT 3, 'avoid', 'avoid' FROM avoid_entry WHERE cis = ?1
  UNION SELECT 4, status, status FROM shortage WHERE cis = ?1
  UNION SELECT 5, 'safetyNotice:' || start_date, 'safetyNotice' FROM safety_notice
    WHERE cis = ?1 AND (end_date IS NULL OR end_date >= ?2)
  ORDER BY rank, id`;

const listAlerts = (database: Database, cis: string): Alert[] =>
  database.selectRows<Alert>(ALERTS_QUERY, [cis, dayjs().format('YYYY-MM-DD')]);

export const listAlertIds = (database: Database, cis: string): string[] =>
  listAlerts(database, cis).map(({ id }) => id);

/** Returns the favourites with alerts that the user has not been told of, in display order. */
export const findNewAlerts = (
  database: Database,
  favourites: readonly Favourite[],
): FavouriteAlerts[] =>
  favourites.flatMap(favourite => {
    const kinds = listAlerts(database, favourite.cis)
      .filter(({ id }) => !favourite.knownAlertIds.includes(id))
      .map(({ kind }) => kind);
    return kinds.length > 0 ? { favourite, kinds: [...new Set(kinds)] } : [];
  });

export const acknowledgeAlerts = (database: Database, cis: string) =>
  setKnownAlerts({ cis, alertIds: listAlertIds(database, cis) });

/** Runs after an update, so that an alert that is lifted and later returns is announced again. */
export const forgetLiftedAlerts =
  (database: Database): AppThunk =>
  (dispatch, getState) => {
    for (const { cis, knownAlertIds } of selectFavourites(getState())) {
      const alertIds = listAlertIds(database, cis).filter(id => knownAlertIds.includes(id));
      if (alertIds.length < knownAlertIds.length) {
        dispatch(setKnownAlerts({ cis, alertIds }));
      }
    }
  };
