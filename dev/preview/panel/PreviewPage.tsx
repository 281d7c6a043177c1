import { useEffect, useState } from 'react';

import { writeControls } from '../deviceControls';
import { DEFAULT_CONTROLS, type DeviceControls } from '../previewProtocol';
import { API_PATH } from '../proxySettings.mts';
import { CACHE_NAME } from '../services/browserFileStore';
import { BoxPicker } from './BoxPicker';

const DEVICES = {
  Phone: { width: 390, height: 844 },
  'Small phone': { width: 320, height: 568 },
  'Tablet, landscape': { width: 1180, height: 820 },
  'Tablet, portrait': { width: 820, height: 1180 },
};

/** No real medication has this CIS, so only the sample data has its leaflet. */
const SAMPLE_LEAFLET_URL = `${API_PATH}/leaflets/90000001`;

export const PreviewPage = () => {
  const [deviceName, setDeviceName] = useState<keyof typeof DEVICES>('Phone');
  const [controls, setControls] = useState(DEFAULT_CONTROLS);
  const [isSampleData, setIsSampleData] = useState(false);
  const [installCount, setInstallCount] = useState(0);

  useEffect(() => writeControls(controls), [controls, installCount]);

  useEffect(() => {
    fetch(SAMPLE_LEAFLET_URL, { method: 'HEAD' }).then(response => setIsSampleData(response.ok));
  }, []);

  const changeControls = (changes: Partial<DeviceControls>) =>
    setControls({ ...controls, ...changes });

  const reinstallApp = async () => {
    await caches.delete(CACHE_NAME);
    localStorage.clear();
    setInstallCount(installCount + 1);
  };

  return (
    <>
      <iframe key={installCount} title="Noticlair" src="/app.html" {...DEVICES[deviceName]} />
      <aside>
        <h1>Noticlair preview</h1>
        {isSampleData && (
          <p className="data-notice">
            Sample data: these medications are invented. The README says how to load the real
            catalog.
          </p>
        )}
        <label>
          Device
          <select
            value={deviceName}
            onChange={event => setDeviceName(event.target.value as keyof typeof DEVICES)}
          >
            {Object.keys(DEVICES).map(name => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
        <label>
          Camera
          <select
            value={controls.camera}
            onChange={event =>
              changeControls({ camera: event.target.value as DeviceControls['camera'] })
            }
          >
            <option value="allowed">Shows the box below</option>
            <option value="webcam">Webcam</option>
            <option value="denied">Permission denied</option>
            <option value="missing">No camera</option>
          </select>
        </label>
        <label>
          <input
            type="checkbox"
            checked={controls.isOffline}
            onChange={event => changeControls({ isOffline: event.target.checked })}
          />
          Offline
        </label>
        <BoxPicker
          isSampleData={isSampleData}
          onImageChange={imageUrl => changeControls({ imageUrl })}
        />
        <button onClick={reinstallApp}>Reinstall the app</button>
      </aside>
    </>
  );
};
