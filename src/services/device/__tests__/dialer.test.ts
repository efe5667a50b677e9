import { phone } from '../../../../testing/phone/phone';
import { dial } from '../dialer';

test.each([
  ['112', 'tel:112'],
  ['1033 (24x7)', 'tel:1033'],
  ['(0) 1033', 'tel:01033'],
  ['1033 / 112', 'tel:1033'],
  ['Toll free: 10-33', 'tel:1033'],
])('the listing "%s" dials %s', async (listing, link) => {
  await dial(listing);
  expect(phone.openedUrls.at(-1)).toBe(link);
});
