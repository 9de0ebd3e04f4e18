import { createEmailFormSchema } from './createEmailFormSchema';

const schema = createEmailFormSchema('erika@example.org');

it.each([
  [' Hanna.Lindt@Example.ORG ', 'hanna.lindt@example.org'],
  ['hanna+tilia@example.org', 'hanna+tilia@example.org'],
  ['hanna@müller-größer.de', 'hanna@müller-größer.de'],
])('parses %j as %j', (email, expectedEmail) => {
  expect(schema.parse({ email })).toEqual({ email: expectedEmail });
});

it.each(['', 'hanna', 'hanna@example', 'hanna@example,org', 'a b@example.org', 'jörg@example.org'])(
  'rejects %j as invalid',
  (email) => {
    expect(schema.safeParse({ email }).error.issues[0].message).toBe('mailbox.emailForm.invalid');
  },
);

it('rejects currentEmail', () => {
  const { error } = schema.safeParse({ email: 'Erika@example.org ' });

  expect(error.issues[0].message).toBe('mailbox.emailForm.unchanged');
});
