import {
  estimateReadingMinutes,
  parseVideoId,
  splitParagraphs,
} from './articles';

test.each([
  'https://www.youtube.com/watch?v=abc-DEF_123',
  'https://m.youtube.com/watch?feature=share&v=abc-DEF_123&t=4',
  'https://youtu.be/abc-DEF_123?si=x',
  'https://youtube.com/live/abc-DEF_123',
])('finds the video id in %s', url => {
  expect(parseVideoId(url)).toBe('abc-DEF_123');
});

test.each([
  null,
  'https://youtube.com.video.example/watch?v=abc-DEF_123',
  'https://www.youtube.com/watch?v=abc-DEF_1234',
  "https://youtu.be/abc');play(",
])('finds no video id in %s', url => {
  expect(parseVideoId(url)).toBeNull();
});

test('splits paragraphs at blank lines, with either line ending', () => {
  expect(splitParagraphs('Un\ndeux\n\nTrois\r\n \r\nQuatre\n\n')).toEqual([
    'Un\ndeux',
    'Trois',
    'Quatre',
  ]);
});

test('rounds the reading time up', () => {
  expect(estimateReadingMinutes('mot '.repeat(250))).toBe(2);
});
