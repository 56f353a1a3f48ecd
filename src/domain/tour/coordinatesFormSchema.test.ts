import { parseCoordinates } from './coordinatesFormSchema';

test.each([
  '48.39, -4.49',
  '48.39,-4.49',
  '48,39 -4,49',
  '48,39; -4,49',
  ' (48.39, -4.49) ',
  '48,39° N, 4,49° O',
  '48.39°N 4.49°W',
])('reads %j', text => {
  expect(parseCoordinates(text)).toEqual({ latitude: 48.39, longitude: -4.49 });
});

test.each(['48,39', '12 rue des Tilleuls', '91.5, 4.7', '45.9, 181.2'])(
  'refuses %j',
  text => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
