import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { ErrorNotice } from '../../components/ErrorNotice';
import { Column } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TranslatedHeadline } from '../../components/TranslatedHeadline';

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
