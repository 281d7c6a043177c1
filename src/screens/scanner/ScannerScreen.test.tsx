import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking, Vibration } from 'react-native';

import { createPresentationRow } from '../../../test/createTestCatalog';
import { renderApp } from '../../../test/renderApp';
import { setAppState } from '../../../test/setAppState';

const EAN_13 = '3400990000016';
const DATA_MATRIX = `010${EAN_13}17281231`;

const openScanner = async (cameraFields = {}) => {
  const app = await renderApp({
    catalogRows: { presentation: [createPresentationRow()] },
    prepare: ({ services }) => {
      Object.assign(services.camera, cameraFields);
    },
  });
  const pressButton = name => app.user.press(screen.getByRole('button', { name }));
  await pressButton('Scan');
  return { ...app, camera: app.services.camera, pressButton };
};

beforeEach(() => jest.clearAllMocks());

describe('a box of the catalog', () => {
  it('opens its medication with the box marked', async () => {
    const { camera } = await openScanner();
    camera.readCode(DATA_MATRIX);
    expect(screen.getByText('Scanned box')).toBeOnTheScreen();
  });

  it('vibrates once for thirty reads', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
    const { camera } = await openScanner();
    camera.readCode(...Array(30).fill(DATA_MATRIX));
    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  it('opens one screen for thirty reads', async () => {
    const { camera, pressButton } = await openScanner();
    camera.readCode(...Array(30).fill(DATA_MATRIX));
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Scan a box' })).toBeOnTheScreen();
  });

  it('adds one scan to History for thirty reads', async () => {
    const { camera, pressButton } = await openScanner();
    camera.readCode(...Array(30).fill(DATA_MATRIX));
    await pressButton('Back');
    await pressButton('Close');
    expect(screen.getAllByRole('button', { name: /^CALMOREX/ })).toHaveLength(1);
  });

  it('does not reopen after Back while its other barcode is in view', async () => {
    const { camera, pressButton } = await openScanner();
    camera.readCode(DATA_MATRIX);
    await pressButton('Back');
    camera.readCode(EAN_13);
    expect(screen.queryByText('Scanned box')).toBeNull();
  });

  it('opens although another code on the box was read first', async () => {
    const { camera } = await openScanner();
    camera.readCode('LOT-42');
    camera.readCode(DATA_MATRIX);
    expect(screen.getByText('Scanned box')).toBeOnTheScreen();
  });
});

describe('a code without a medication', () => {
  it.each([
    ['3400930000007', 'Box not found in the database (code 3400930000007)'],
    ['3400930000000', 'Unreadable code, try again'],
    ['3400930000000', 'Box not found in the database (code 3400930000000)'],
    ['4006381333931', 'This is not a French medicine code'],
    ['LOT-42', 'Unreadable code, try again'],
  ])('explains %s with "%s"', async (rawValue, expectedText) => {
    const { camera } = await openScanner();
    camera.readCode(rawValue);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is announced to screen readers', async () => {
    const { camera } = await openScanner();
    camera.readCode('LOT-42');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Unreadable code, try again',
    );
  });

  it('never opens a URL', async () => {
    const { camera } = await openScanner();
    camera.readCode('https://example.org/');
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  it('offers the search', async () => {
    const { camera, pressButton } = await openScanner();
    camera.readCode('3400930000007');
    await pressButton('Search by name');
    expect(screen.getByLabelText('Name or substance')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  it('lights the torch on request', async () => {
    const { camera, pressButton } = await openScanner();
    await pressButton('Turn the torch on');
    expect(camera.viewProps.isTorchOn).toBe(true);
  });

  it('has no torch button on a device without one', async () => {
    await openScanner({ hasTorch: false });
    expect(screen.queryByRole('button', { name: 'Turn the torch on' })).toBeNull();
  });

  it('is off, with its torch, under another screen', async () => {
    const { camera, pressButton } = await openScanner();
    await pressButton('Turn the torch on');
    await pressButton('Type the code');
    expect(camera.viewProps).toMatchObject({ isActive: false, isTorchOn: false });
  });

  it('is off, with its torch, in the background', async () => {
    const { camera, pressButton } = await openScanner();
    await pressButton('Turn the torch on');
    await setAppState('background');
    expect(camera.viewProps).toMatchObject({ isActive: false, isTorchOn: false });
  });

  it('starts once the user grants the permission', async () => {
    const { camera } = await openScanner({ permission: 'undetermined' });
    expect(camera.viewProps.isActive).toBe(true);
  });

  it('opens the system settings after a refusal', async () => {
    const { camera, pressButton } = await openScanner({
      permission: 'undetermined',
      permissionAnswer: 'denied',
    });
    await pressButton('Open settings');
    expect(camera.openSystemSettings).toHaveBeenCalled();
  });

  it('starts on return from the settings with the permission granted', async () => {
    const { camera } = await openScanner({ permission: 'denied', permissionAnswer: 'denied' });
    await setAppState('background');
    camera.permission = 'granted';
    await setAppState('active');
    expect(camera.viewProps.isActive).toBe(true);
  });

  it('says when the device has none', async () => {
    await openScanner({ isAvailable: false });
    expect(screen.getByText('The camera is not available')).toBeOnTheScreen();
  });
});

describe('a typed code', () => {
  it.each([
    ['34009 900 000 1 6', 'Scanned box'],
    ['900 000 1', 'Scanned box'],
    ['34009', 'The code has 13 digits, or 7 on older boxes'],
    ['3400930000007', 'Box not found in the database (code 3400930000007)'],
  ])('answers "%s" with "%s"', async (code, expectedText) => {
    const { user, pressButton } = await openScanner();
    await pressButton('Type the code');
    await user.paste(screen.getByLabelText('Code on the box (13 or 7 digits)'), code);
    await pressButton('Find the box');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is cleared for the next box once its medication opens', async () => {
    const { user, pressButton } = await openScanner();
    await pressButton('Type the code');
    await user.paste(screen.getByLabelText('Code on the box (13 or 7 digits)'), '900 000 1');
    await pressButton('Find the box');
    await pressButton('Back');
    expect(screen.getByLabelText('Code on the box (13 or 7 digits)')).toHaveDisplayValue('');
  });
});
