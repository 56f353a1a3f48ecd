import { appointmentFormSchema } from './teleconsultationFormSchema';

const parseLink = videoUrl =>
  appointmentFormSchema.safeParse({ doctorName: 'Dr Vasseur', videoUrl });

test('completes a link that has no scheme', () => {
  expect(parseLink(' visio.example.org/a1 ').data.videoUrl).toBe(
    'https://visio.example.org/a1',
  );
});

test('accepts an appointment whose link is not known yet', () => {
  expect(parseLink('').data.videoUrl).toBeNull();
});

test.each([
  'http://visio.example.org',
  'tel:0639980000',
  'voir le SMS',
  `visio.example.org/${'a'.repeat(480)}`,
])('refuses invalid link %#', link => {
  expect(parseLink(link).success).toBe(false);
});
