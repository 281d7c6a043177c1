import axios, { type AxiosInstance } from 'axios';

/** Limits a JSON request as a whole, and a catalog download between two progress events. */
export const API_TIMEOUT_MS = 15_000;

export type ApiClient = AxiosInstance;

export const createApiClient = (baseURL: string): ApiClient =>
  axios.create({ baseURL, timeout: API_TIMEOUT_MS, withCredentials: false });
