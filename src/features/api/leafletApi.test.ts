import { createTestDevice } from '../../../test/createTestDevice';
import { createLeaflet } from '../../../test/createTestLeaflet';
import { createApiClient } from './apiClient';
import { fetchLeaflet } from './leafletApi';

const leaflet = createLeaflet();

const fetchServedLeaflet = async (servedLeaflet, cis) => {
  const { api } = await createTestDevice({ leaflets: [servedLeaflet] });
  return fetchLeaflet(createApiClient(api.baseUrl), cis);
};

describe('fetchLeaflet', () => {
  it('returns the leaflet, without the fields that a newer server adds', async () => {
    expect(await fetchServedLeaflet({ ...leaflet, addedField: 1 }, leaflet.cis)).toEqual(leaflet);
  });

  it('rejects with the status when the server has no such leaflet', async () => {
    await expect(fetchServedLeaflet(leaflet, '90000099')).rejects.toMatchObject({ status: 404 });
  });

  it('rejects a body that is not a leaflet', async () => {
    await expect(fetchServedLeaflet({ cis: leaflet.cis }, leaflet.cis)).rejects.toHaveProperty(
      'issues',
    );
  });

  it('rejects the leaflet of another medication', async () => {
    const servedLeaflet = { ...leaflet, toJSON: () => ({ ...leaflet, cis: '90000002' }) };

    await expect(fetchServedLeaflet(servedLeaflet, leaflet.cis)).rejects.toThrow(
      'received CIS 90000002',
    );
  });
});
