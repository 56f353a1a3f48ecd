import { openBillingFixture } from '../../../dev/node/openBillingFixture';
import { getRecord } from '../../database/readRecords';
import { savePrescriptionEdits } from './savePrescriptionEdits';

test('keeps a page that was pulled while the form was open', async () => {
  const fixture = await openBillingFixture();
  const original = await fixture.addPrescription(['enema'], {
    photoIds: ['blurred'],
  });
  await fixture.changeRecord('prescription', original.id, {
    photoIds: ['blurred', 'pulled'],
  });

  await fixture.runAction(savePrescriptionEdits, original, {
    photoIds: ['retaken'],
  });

  expect(
    await getRecord(fixture.database.reader, 'prescription', original.id),
  ).toMatchObject({ photoIds: ['pulled', 'retaken'] });
});
