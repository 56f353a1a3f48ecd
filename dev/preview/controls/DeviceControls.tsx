import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { toLocalDateTime } from '../../../src/domain/dates';
import { setFakeTime } from '../../fakes/createFakeClock';
import { PERMISSIONS, READER_STATES } from '../../fakes/fakeDeviceState';
import type { FakeDevice } from '../../fakes/fakeDeviceState';
import { Checkbox, Select } from './inputs';

const CARD_FIELDS = ['lastName', 'firstName', 'birthDate', 'ssn'] as const;

export function DeviceControls({
  device,
}: {
  device: FakeDevice;
}): ReactElement {
  const state = useStore(device);
  const [firstHolder, ...otherHolders] = state.cardHolders;

  function setPermission(
    permission: (typeof PERMISSIONS)[number],
    isGranted: boolean,
  ): void {
    const others = state.deniedPermissions.filter(
      denied => denied !== permission,
    );
    device.setState({
      deniedPermissions: isGranted ? others : [...others, permission],
    });
  }

  return (
    <>
      <fieldset>
        <legend>Phone</legend>
        <Checkbox
          label="Offline"
          value={!state.isOnline}
          onChange={isOffline => device.setState({ isOnline: !isOffline })}
        />
        <Checkbox
          label="App in the foreground"
          value={state.isInForeground}
          onChange={isInForeground => device.setState({ isInForeground })}
        />
        <label>
          Clock
          <input
            type="datetime-local"
            value={toLocalDateTime(new Date(Date.now() + state.clockOffsetMs))}
            onChange={({ target }) =>
              target.value && setFakeTime(device, target.value)
            }
          />
          <button onClick={() => device.setState({ clockOffsetMs: 0 })}>
            Real time
          </button>
        </label>
        <Select
          label="Biometric prompt"
          options={['authenticated', 'failed', 'unavailable'] as const}
          value={state.authenticationResult}
          onChange={authenticationResult =>
            device.setState({ authenticationResult })
          }
        />
        <label>
          Dictated text
          <input
            type="text"
            value={state.dictatedText}
            onChange={event =>
              device.setState({ dictatedText: event.target.value })
            }
          />
        </label>
      </fieldset>
      <fieldset>
        <legend>Permissions granted</legend>
        {PERMISSIONS.map(permission => (
          <Checkbox
            key={permission}
            label={permission}
            value={!state.deniedPermissions.includes(permission)}
            onChange={isGranted => setPermission(permission, isGranted)}
          />
        ))}
      </fieldset>
      <fieldset>
        <legend>Card reader</legend>
        <Select
          label="Reader state"
          options={READER_STATES}
          value={state.readerState}
          onChange={readerState => device.setState({ readerState })}
        />
        {firstHolder &&
          CARD_FIELDS.map(field => (
            <label key={field}>
              Card {field}
              <input
                value={firstHolder[field] ?? ''}
                onChange={event =>
                  device.setState({
                    cardHolders: [
                      { ...firstHolder, [field]: event.target.value },
                      ...otherHolders,
                    ],
                  })
                }
              />
            </label>
          ))}
      </fieldset>
    </>
  );
}
