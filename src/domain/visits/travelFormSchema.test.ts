import { travelFormSchema } from './travelFormSchema';

const parseDistance = roundTripKm =>
  travelFormSchema.safeParse({ zone: 'plain', roundTripKm });

test.each([
  ['12,5', 12.5],
  [' 7.2 ', 7.2],
  ['', 0],
])('reads the distance "%s" as %d km', (text, expected) => {
  expect(parseDistance(text).data.roundTripKm).toBe(expected);
});

test.each(['-3', '12 km', '1000'])('refuses the distance "%s"', text => {
  expect(parseDistance(text).success).toBe(false);
});
