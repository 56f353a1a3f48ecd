import { suggestPrescribers } from './suggestPrescribers';

const vasseur = { prescriberId: '691234561', prescriberName: 'Dr Vasseur' };
const lefevre = { prescriberId: '10004812730', prescriberName: 'Dr Lefèvre' };

test.each([
  [
    'a name typed without its accent',
    { prescriberId: '', prescriberName: 'lefev' },
    [lefevre],
  ],
  [
    'the start of a number',
    { prescriberId: '69 12', prescriberName: '' },
    [vasseur],
  ],
  ['a prescriber already chosen', vasseur, [vasseur, lefevre]],
])('suggests prescribers for %s', (_, typed, expected) => {
  expect(suggestPrescribers([vasseur, lefevre], typed)).toEqual(expected);
});
