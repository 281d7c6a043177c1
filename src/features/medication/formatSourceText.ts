import { bindUnits } from './bindUnits';

/** Formats "orale;rectale" as "voie orale, rectale". Routes stay in the source's French. */
export const formatRoutes = (routes: string): string => {
  const routeNames = routes.split(';').map(route => route.replace(/^voie /, ''));
  return routes === '' ? '' : `voie ${routeNames.join(', ')}`;
};

/** Formats a source label that starts a line. */
export const formatLabel = (label: string): string =>
  bindUnits(label.charAt(0).toUpperCase() + label.slice(1));
