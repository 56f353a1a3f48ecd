import { useState } from 'react';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { TEST_LOGIN } from '../../seed/testLogin';
import { getSharedDevice } from '../phone/getSharedDevice';
import { DeviceControls } from './DeviceControls';
import { DeviceOutput } from './DeviceOutput';
import { GatewayControls } from './GatewayControls';
import { Select } from './inputs';

const FRAME_SIZES = ['320 × 568', '390 × 844', '430 × 932'];

const device = getSharedDevice();

function PreviewPage(): ReactElement {
  const [frameSize, setFrameSize] = useState('390 × 844');
  const [width, height] = frameSize.split(' × ');
  return (
    <>
      <iframe
        key={frameSize}
        title="Phone"
        src="/phone.html"
        width={width}
        height={height}
      />
      <aside>
        <fieldset>
          <legend>Chevet preview</legend>
          <p>
            Test login: <code>{TEST_LOGIN.email}</code> /{' '}
            <code>{TEST_LOGIN.password}</code>
          </p>
          <Select
            label="Screen"
            options={FRAME_SIZES}
            value={frameSize}
            onChange={setFrameSize}
          />
        </fieldset>
        <DeviceControls device={device} />
        <GatewayControls />
        <DeviceOutput device={device} />
      </aside>
    </>
  );
}

createRoot(document.getElementById('root')!).render(<PreviewPage />);
