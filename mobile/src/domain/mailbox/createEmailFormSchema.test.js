import { createEmailFormSchema } from './createEmailFormSchema';

const schema = createEmailFormSchema('erika@example.org');

it.each([
  [' Hanna.Lindt@Example.ORG ', 'hanna.lindt@example.org'],
  ['hanna+tilia@example.org', 'hanna+tilia@example.org'],
  ['hanna@müller-größer.de', 'hanna@müller-größer.de'],
  ['anna@msł.example.org', 'anna@msł.example.org'],
  ['jörg@example.org', 'jörg@example.org'],
  ['用户@例子。中国', '用户@例子。中国'],
  ['علي٤@example.org', 'علي٤@example.org'],
  ['han\u200bna@example.org', 'hanna@example.org'],
  ['\u2068hanna@example.org\u2069', 'hanna@example.org'],
  ['Hanna Lindt <hanna@example.org>', 'hanna@example.org'],
])('parses %j as %j', (email, expectedEmail) => {
  expect(schema.parse({ email })).toEqual({ email: expectedEmail });
});

it.each(['', 'hanna', 'hanna@example', 'hanna@example,org', 'a b@example.org', 'a@b@example.org'])(
  'rejects %j as invalid',
  (email) => {
    expect(schema.safeParse({ email }).error.issues[0].message).toBe('mailbox.emailForm.invalid');
  },
);

it('rejects currentEmail', () => {
  const { error } = schema.safeParse({ email: 'Erika@example.org ' });

  expect(error.issues[0].message).toBe('mailbox.emailForm.unchanged');
});
