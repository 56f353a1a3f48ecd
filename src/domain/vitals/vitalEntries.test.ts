import {
  createTypedEntry,
  indexEntries,
  listVitalChanges,
} from './vitalEntries';

function listTypedValues(texts: object) {
  const entries = indexEntries(
    Object.entries(texts).map(([type, text]) => createTypedEntry(type, text)),
  );
  return listVitalChanges({}, entries).map(change => change.value);
}

test('stores a blood pressure typed in cmHg as mmHg', () => {
  expect(listTypedValues({ bp_sys: '12,5', bp_dia: '8' })).toEqual([125, 80]);
});

test('stores glucose typed in mg/dL as g/L', () => {
  expect(listTypedValues({ glucose: '115' })).toEqual([1.15]);
});

test('stores neither pressure when diastolic is above systolic', () => {
  expect(listTypedValues({ bp_sys: '80', bp_dia: '130' })).toEqual([
    null,
    null,
  ]);
});

test('stores nothing for text that is not a number', () => {
  expect(listTypedValues({ temp: '37,,5' })).toEqual([null]);
});

test('keeps the stored reading while a dictated one awaits confirmation', () => {
  const stored = { ...createTypedEntry('pulse', '72'), review: 'confirmed' };
  const dictated = {
    ...createTypedEntry('pulse', '400'),
    source: 'voice',
    review: 'flagged',
  };

  expect(listVitalChanges({ pulse: stored }, { pulse: dictated })).toEqual([]);
});
