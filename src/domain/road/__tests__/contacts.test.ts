import { numberFor } from '../contacts';

test('Police is 112 whatever is served, and a role that is not served has no number', () => {
  const contacts = [
    { role: 'POLICE', number: '100' },
    { role: 'HELPLINE', number: '1033' },
  ];
  expect(['POLICE', 'HELPLINE', 'CONTROL'].map((role) => numberFor(contacts, role))).toEqual([
    '112',
    '1033',
    undefined,
  ]);
  expect(numberFor([], 'POLICE')).toBe('112');
});
