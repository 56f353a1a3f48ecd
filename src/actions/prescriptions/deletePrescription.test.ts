import { openBillingFixture } from '../../../dev/node/openBillingFixture';
import { deletePrescription } from './deletePrescription';

test('refuses a prescription that was recorded after the visit that it bills', async () => {
  const fixture = await openBillingFixture();
  const prescription = await fixture.addPrescription(['enema']);
  await fixture.sendVisit(prescription, {
    plannedActs: [{ actCode: 'enema', prescriptionId: null }],
  });

  await expect(
    fixture.runAction(deletePrescription, prescription.id),
  ).rejects.toThrow('hasRecordedCare');
});
