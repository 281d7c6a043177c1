declare module '@env' {
  /** Validated by babel.config.js when Metro builds the bundle. */
  export const API_BASE_URL: string;
}
