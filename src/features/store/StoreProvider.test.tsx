import { renderHook } from '@testing-library/react-native';
import { useStore } from 'react-redux';

import { createTestServices } from '../../../test/createTestServices';
import { StoreProvider } from './StoreProvider';

const mountStore = services => {
  const wrapper = ({ children }) => <StoreProvider services={services}>{children}</StoreProvider>;
  const { result, unmount } = renderHook(useStore, { wrapper });
  unmount();
  return result.current;
};

it('keeps its store when Android recreates the activity', () => {
  const services = createTestServices();

  expect(mountStore(services)).toBe(mountStore(services));
});
