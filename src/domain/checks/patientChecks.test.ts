import { openBillingFixture } from '../../../dev/node/openBillingFixture';

test.each([
  [{ ssn: '248036912304548' }, ['blocking ssn_invalid']],
  [{ fundCode: null }, ['blocking fund_code_missing']],
  [{ memberNo: null }, ['advisory member_number_missing']],
  [{ memberNo: null, fullExemption: true }, []],
  [{ coverStartOn: '2027-01-08', coverEndOn: '2027-01-08' }, []],
  [{ coverStartOn: '2027-01-09' }, ['advisory cover_not_started']],
  [{ coverEndOn: '2027-01-07' }, ['advisory cover_ended']],
  [{ coverEndOn: '2027-01-07', fullExemption: true }, []],
])('on 8 January, a patient with %j gives %j', async (overrides, expected) => {
  const fixture = await openBillingFixture();
  const { id: patientId } = await fixture.addPatient(overrides);

  expect(
    await fixture.checkVisit(
      await fixture.addPrescription(['enema'], { patientId }),
    ),
  ).toEqual(expected);
});
