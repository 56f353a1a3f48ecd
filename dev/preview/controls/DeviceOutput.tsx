import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { FakeDevice } from '../../fakes/fakeDeviceState';

/** What the app has handed to the phone's system. */
export function DeviceOutput({ device }: { device: FakeDevice }): ReactElement {
  const { scheduledNotifications, openedUrls, sharedTexts } = useStore(device);
  return (
    <>
      <fieldset>
        <legend>
          Scheduled notifications ({scheduledNotifications.length})
        </legend>
        {scheduledNotifications.map(({ id, fireAt, title, body, data }) => (
          <button
            key={id}
            onClick={() =>
              device.setState({ pressedNotification: { ...data } })
            }
          >
            {fireAt.toLocaleString()}: {title}. {body}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Opened links and shared text</legend>
        <ul>
          {[...openedUrls, ...sharedTexts].map((text, index) => (
            <li key={index}>{text}</li>
          ))}
        </ul>
      </fieldset>
    </>
  );
}
