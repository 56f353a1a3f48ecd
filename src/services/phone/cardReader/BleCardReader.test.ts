import fc from 'fast-check';
import { createFakeVitaleCard } from '../../../../dev/fakes/bluetooth/createFakeVitaleCard';
import { FakeBleManager } from '../../../../dev/fakes/bluetooth/FakeBleManager';
import { FakeReaderPeripheral } from '../../../../dev/fakes/bluetooth/FakeReaderPeripheral';
import { createMemoryStorage } from '../../../../dev/fakes/createMemoryStorage';
import { BleCardReader } from './BleCardReader';

jest.useFakeTimers();

const PERSON = {
  lastName: 'LEFÈVRE',
  firstName: 'Hélène',
  birthDate: '19480314',
  ssn: '248036912304549',
};
const FAMILY = Array.from({ length: 16 }, (_, index) => ({
  ...PERSON,
  firstName: `Enfant ${index + 1}`,
}));

async function runToCompletion(operation: Promise<unknown>) {
  await jest.runAllTimersAsync();
  return operation;
}

function createReader() {
  const peripheral = new FakeReaderPeripheral('AA:01', 'SC-2F41A7');
  const manager = new FakeBleManager([peripheral]);
  const dependencies = {
    createManager: jest.fn(() => manager),
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    storage: createMemoryStorage(),
  };
  return {
    reader: new BleCardReader(dependencies),
    peripheral,
    manager,
    dependencies,
  };
}

async function createPairedReader(card = createFakeVitaleCard([PERSON])) {
  const fixture = createReader();
  await runToCompletion(fixture.reader.pairReader());
  fixture.peripheral.card = card;
  return fixture;
}

describe('pairReader', () => {
  test('pairs the reader with the strongest signal', async () => {
    const { reader, manager } = createReader();
    const distantReader = new FakeReaderPeripheral('AA:02', 'SC-000000');
    distantReader.rssi = -85;
    manager.peripherals.unshift(distantReader);

    expect(await runToCompletion(reader.pairReader())).toEqual({
      outcome: 'paired',
      serial: 'SC-2F41A7',
    });
  });

  test('reports that no reader is in range', async () => {
    const { reader, peripheral } = createReader();
    peripheral.fault = 'switched_off';

    expect(await runToCompletion(reader.pairReader())).toEqual({
      outcome: 'absent',
    });
  });

  test('reports a denied permission', async () => {
    const { reader, dependencies } = createReader();
    dependencies.requestPermission.mockResolvedValue(false);

    expect(await reader.pairReader()).toEqual({ outcome: 'permission_denied' });
  });

  test('reports that Bluetooth is off', async () => {
    const { reader, manager } = createReader();
    manager.adapterState = 'PoweredOff';

    expect(await reader.pairReader()).toEqual({ outcome: 'bluetooth_off' });
  });

  test('remembers the reader after a restart', async () => {
    const { dependencies } = await createPairedReader();

    expect(await new BleCardReader(dependencies).getStatus()).toBe(
      'card_inserted',
    );
  });
});

describe('readCard', () => {
  test('reads a holder whose name has accents', async () => {
    const { reader } = await createPairedReader();

    expect(await reader.readCard()).toEqual({
      outcome: 'read',
      holders: [
        {
          lastName: 'LEFÈVRE',
          firstName: 'Hélène',
          birthDate: '1948-03-14',
          ssn: '248036912304549',
        },
      ],
    });
  });

  test.each(['direct', 'get_response', 'exact_length'])(
    'reads a file of several blocks from a card in %s mode',
    async mode => {
      const { reader } = await createPairedReader(
        createFakeVitaleCard(FAMILY, mode),
      );

      const { holders } = await reader.readCard();

      expect(holders[15].firstName).toBe('Enfant 16');
    },
  );

  test('gives no birth date when the card holds no calendar date', async () => {
    const { reader } = await createPairedReader(
      createFakeVitaleCard([{ ...PERSON, birthDate: '19482031' }]),
    );

    expect(await reader.readCard()).toMatchObject({
      holders: [{ birthDate: null }],
    });
  });

  test('adds the key to an SSN that the card holds without it', async () => {
    const { reader } = await createPairedReader(
      createFakeVitaleCard([{ ...PERSON, ssn: '2480369123045' }]),
    );

    const { holders } = await runToCompletion(reader.readCard());

    expect(holders[0].ssn).toBe('248036912304549');
  });

  test("gives a dependant without an SSN the insured person's", async () => {
    const { reader } = await createPairedReader(
      createFakeVitaleCard([PERSON, { ...PERSON, firstName: 'Léo', ssn: '' }]),
    );

    const { holders } = await reader.readCard();

    expect(holders[1].ssn).toBe('248036912304549');
  });

  test.each([
    ['slow_card', 'read'],
    ['switched_off', 'absent'],
    ['link_lost', 'absent'],
    ['no_reply', 'faulty'],
  ])('with fault %s, the outcome is %s', async (fault, outcome) => {
    const { reader, peripheral } = await createPairedReader();
    peripheral.fault = fault;

    expect(await runToCompletion(reader.readCard())).toMatchObject({ outcome });
  });

  test('reports an empty slot', async () => {
    const { reader } = await createPairedReader(null);

    expect(await reader.readCard()).toEqual({ outcome: 'no_card' });
  });

  test.each([
    ['refuses the selection', '6a82'],
    ['always asks for another length', '6c10'],
    ['holds truncated TLV', '652080019000'],
  ])('reports a card that %s as unreadable', async (_, response) => {
    const { reader } = await createPairedReader(() =>
      Buffer.from(response, 'hex'),
    );

    expect(await reader.readCard()).toEqual({ outcome: 'unreadable_card' });
  });

  test('reports a card of random bytes as unreadable', async () => {
    const { reader, peripheral } = await createPairedReader();

    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 200 }), async bytes => {
        peripheral.card = () => Buffer.from([...bytes, 0x90, 0x00]);
        expect(await reader.readCard()).toEqual({ outcome: 'unreadable_card' });
      }),
      { seed: 1 },
    );
  });

  test('disconnects after a failed read', async () => {
    const { reader, peripheral } = await createPairedReader(null);

    await reader.readCard();

    expect(peripheral.isConnected).toBe(false);
  });

  test('waits for a status request that is in progress', async () => {
    const { reader } = await createPairedReader();

    const [, result] = await Promise.all([
      reader.getStatus(),
      reader.readCard(),
    ]);

    expect(result.outcome).toBe('read');
  });
});

describe('getStatus', () => {
  test('does not start Bluetooth before a reader is paired', async () => {
    const { reader, dependencies } = createReader();

    expect(await reader.getStatus()).toBe('not_paired');
    expect(dependencies.createManager).not.toHaveBeenCalled();
  });

  test('does not prompt for a revoked permission', async () => {
    const { reader, dependencies } = await createPairedReader();
    dependencies.hasPermission.mockResolvedValue(false);
    dependencies.requestPermission.mockClear();

    expect(await reader.getStatus()).toBe('permission_denied');
    expect(dependencies.requestPermission).not.toHaveBeenCalled();
  });
});
