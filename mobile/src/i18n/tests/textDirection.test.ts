import { addDirectionMarks, inferTextDirection } from '../textDirection';

test.each([
  ['Is breakfast included?', 'ltr'],
  ['WhatsApp لا يعمل', 'rtl'],
  ['مفهوم means understood', 'ltr'],
  ['12:30 👍', null],
])('the direction of "%s" is %s', (text, expectedDirection) => {
  expect(inferTextDirection(text)).toBe(expectedDirection);
});

test('only an Arabic line that starts with a Latin word gets a mark', () => {
  expect(addDirectionMarks('مرحبا\nWhatsApp لا يعمل\nexample.com', 'rtl')).toBe(
    'مرحبا\n\u200FWhatsApp لا يعمل\nexample.com',
  );
});
