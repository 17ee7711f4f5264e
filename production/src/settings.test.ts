import { expect, test } from 'vitest';
import { readEnvironment } from './settings';

test('no setting is required, and an empty one is as good as none', () => {
  expect(readEnvironment({ PORT: '', SMTP_URL: '' })).toEqual(readEnvironment({}));
  expect(readEnvironment({})).toMatchObject({ PORT: 3000, DATA_DIR: 'data', LOG_LEVEL: 'info' });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'cleaning.example.org'],
  ['PUBLIC_URL', 'https://example.org/cleaning'],
  ['DATABASE_URL', 'mysql://ronde:hunter2@db/ronde'],
  ['SESSION_SECRET', 'hunter2'],
  ['SMTP_URL', 'ronde:hunter2@mail'],
  ['MAIL_FROM', 'Night Desk'],
  ['TWILIO_ACCOUNT_SID', 'hunter2'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '10.0.0.1, ::/0'],
  ['RATE_LIMIT_PER_MINUTE', '-5'],
  ['LOG_LEVEL', 'chatty'],
])('%s=%s is refused by name, without repeating the value', (name, value) => {
  const read = () => readEnvironment({ [name]: value });
  expect(read).toThrow(new RegExp(`^${name}: `));
  expect(read).not.toThrow(value);
});

test.each([
  ['PUBLIC_URL', 'http://192.168.1.20:3000/'],
  ['SMTP_URL', 'smtps://ronde:secret@mail.example.com:465'],
  ['TRUSTED_PROXIES', 'loopback, 10.0.0.0/8,fd00::1'],
])('%s=%s is taken', (name, value) => {
  expect(readEnvironment({ [name]: value })).toMatchObject({ [name]: value });
});
