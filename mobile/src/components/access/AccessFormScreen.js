import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { ErrorNotice } from '../ErrorNotice';
import { Column } from '../layout';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { TranslatedHeadline } from '../TranslatedHeadline';

/**
 * The screen around a `form` that sends credentials through `mutation`. `errorActions` maps an
 * error code to the actions that its notice offers.
 */
export function AccessFormScreen({
  form,
  mutation,
  textKey,
  submitLabel,
  errorActions = {},
  children,
}) {
  const { error, isPending } = mutation;

  useEffect(() => {
    if (error) Keyboard.dismiss();
  }, [error]);

  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader />}
        footer={<form.SubmitButton label={submitLabel} isBusy={isPending} />}
      >
        <Column marginBottom="$sm">
          <TranslatedHeadline textKey={textKey} />
        </Column>
        <ErrorNotice error={error} actions={errorActions[error?.code]} />
        {children}
      </Screen>
    </form.AppForm>
  );
}
