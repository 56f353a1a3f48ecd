import {
  buildPatient,
  buildPrescription,
  buildTreatment,
} from '../../../dev/factories/patients';
import { buildVisit } from '../../../dev/factories/visits';
import { openMemoryDatabase } from '../../../dev/node/openMemoryDatabase';
import { getPatientRecord } from '../../database/repositories/patientRecord';
import { storeRecords } from '../../database/storeRecords';
import { createI18n } from '../../localization/createI18n';
import { getFormatters } from '../../utils/formatters';
import { describeRecordPdf } from './describeRecordPdf';

const patient = buildPatient({ allergies: 'Latex' });

async function listBlocks(recordsByEntity = {}) {
  const database = await openMemoryDatabase();
  await database.runTransaction(async transaction => {
    await storeRecords(transaction, 'patient', [patient]);
    for (const [entity, records] of Object.entries(recordsByEntity)) {
      await storeRecords(transaction, entity, records);
    }
  });
  const record = await getPatientRecord(database.reader, patient.id);
  return describeRecordPdf(record, '2027-01-08', {
    ...getFormatters('en'),
    t: createI18n('en').getFixedT('en', 'dataTransfer'),
    getActLabel: () => 'Injection',
  }).blocks;
}

async function listTableRows(recordsByEntity) {
  return (await listBlocks(recordsByEntity)).flatMap(block => block.rows ?? []);
}

test('the record states the allergies', async () => {
  expect(JSON.stringify(await listBlocks())).toContain('Allergies: Latex');
});

test('a prescription lists its period, acts and treatments', async () => {
  const prescription = buildPrescription(patient.id, {
    treatments: [buildTreatment()],
  });

  expect(await listTableRows({ prescription: [prescription] })).toEqual([
    [
      '08/01/2027',
      'Dr Vasseur\n691234561',
      'From 08/01/2027 to 17/01/2027\nInjection · Every day · 09:00',
      'Lovenox, 4000 UI, Une fois par jour',
    ],
  ]);
});

test('the record holds the visits of its patient alone', async () => {
  const visits = [patient, buildPatient()].map(({ id }) =>
    buildVisit(id, {
      performedAt: '2027-01-08T09:10',
      performedActs: [{ actCode: 'sc_injection', prescriptionId: null }],
      note: 'Plaie propre',
    }),
  );

  expect(await listTableRows({ visit: visits })).toEqual([
    ['08/01/2027 09:10', 'Injection', 'Plaie propre'],
  ]);
});
