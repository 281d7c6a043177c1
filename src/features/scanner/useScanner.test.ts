import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPresentationRow } from '../../../test/createTestCatalog';
import { renderApp } from '../../../test/renderApp';

// A phone's decoder keeps its callback, and finishes its frame, after the scanner has closed.
const openScanner = async () => {
  const presentation = createPresentationRow();
  const { user, services } = await renderApp({ catalogRows: { presentation: [presentation] } });
  await user.press(screen.getByRole('button', { name: 'Scan' }));
  const { onCodeRead } = services.camera.viewProps;
  return {
    services,
    closeScanner: () => fireEvent.press(screen.getByRole('button', { name: 'Close' })),
    readBox: () => onCodeRead(presentation.cip13),
  };
};

it('records no visit for a read that arrives after the scanner has unmounted', async () => {
  const { services, closeScanner, readBox } = await openScanner();
  closeScanner();

  act(readBox);

  expect(services.keyValueStore.getString('history.v1')).toBe('[]');
});

it('stays on Home when a read arrives between Close and the next render', async () => {
  const { closeScanner, readBox } = await openScanner();

  act(() => {
    closeScanner();
    readBox();
  });

  expect(screen.getByRole('button', { name: 'Scan' })).toBeOnTheScreen();
});
