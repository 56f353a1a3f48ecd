import { estimateTravel } from './estimateTravel';

test('adds a detour and parking to a straight line of 11.12 km', () => {
  const travel = estimateTravel(
    { latitude: 46, longitude: 4.7 },
    { latitude: 46.1, longitude: 4.7 },
  );

  expect(travel).toEqual({
    km: expect.closeTo(14.46),
    minutes: expect.closeTo(22.68),
  });
});
