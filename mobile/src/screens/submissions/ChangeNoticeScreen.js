import { useIsFocused } from '@react-navigation/native';
import { useSelector } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ErrorNotice } from '../../components/ErrorNotice';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Headline } from '../../components/Headline';
import { IbanField } from '../../components/invoices/IbanField';
import { InputPersistence, RestoredInputNotice } from '../../components/invoices/InputPersistence';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import {
  buildChangeNoticeDefaults,
  CHANGE_SUBJECTS,
  changeNoticeSchema,
  listChangeFieldNames,
} from '../../domain/submissions/changeNotices';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';

const INPUT_PROPS = {
  street: { autoComplete: 'address-line1' },
  postcode: { autoComplete: 'postal-code', autoCapitalize: 'characters' },
  city: { textContentType: 'addressCity' },
  country: { autoComplete: 'country' },
  givenName: { autoComplete: 'given-name' },
  surname: { autoComplete: 'family-name' },
  accountHolder: { autoComplete: 'name' },
  iban: { autoCapitalize: 'characters' },
};

function SubjectFields({ form, subject }) {
  const { t } = useTranslation();
  const inputRefs = useRef([]);
  const names = listChangeFieldNames(subject);
  return names.map((name, index) => {
    const Field = name === 'iban' ? IbanField : TextField;
    return (
      <form.AppField key={name} name={name}>
        {() => (
          <Field
            ref={(input) => {
              inputRefs.current[index] = input;
            }}
            label={t(`changeNotice.fields.${name}`)}
            hint={name === 'country' ? t('changeNotice.countryHint') : undefined}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType={index === names.length - 1 ? 'done' : 'next'}
            onSubmitEditing={() => inputRefs.current[index + 1]?.focus()}
            {...INPUT_PROPS[name]}
          />
        )}
      </form.AppField>
    );
  });
}

export function ChangeNoticeScreen({ navigation }) {
  const { t } = useTranslation();
  const { changeNotices } = useServices();
  const { account } = useSession();
  const today = useToday();
  const unsavedInput = useStore(changeNotices.store, ({ input }) => input);
  const [openedInput] = useState(() => buildChangeNoticeDefaults(account, today));
  const [defaultValues] = useState({ ...openedInput, ...unsavedInput });
  const [isDiscarded, setIsDiscarded] = useState(false);
  const isFocused = useIsFocused();
  const preparation = useMutation({
    mutationFn: (notice) => changeNotices.prepareSubmission(notice),
    onSuccess: (submission) => navigation.navigate('ChangeNoticeReview', { submission }),
  });
  const form = useSchemaForm({
    schema: changeNoticeSchema,
    defaultValues,
    onSubmit: preparation.mutate,
  });
  const subject = useSelector(form.store, (state) => state.values.subject);
  const isEdited = useSelector(form.store, ({ values }) => !isEqual(values, openedInput));
  // Sending removes this screen from below the review screen.
  useUnsavedChangesGuard(isFocused && isEdited, { onDiscard: discardInput });

  function discardInput() {
    setIsDiscarded(true);
    changeNotices.discardInput();
  }

  const footer = (
    <form.SubmitButton label={t('changeNotice.preview')} isBusy={preparation.isPending} />
  );

  return (
    <form.AppForm>
      {isFocused && !isDiscarded && (
        <InputPersistence
          form={form}
          openedInput={openedInput}
          unsavedInput={unsavedInput}
          saveInput={changeNotices.saveInput}
        />
      )}
      <Screen header={<ScreenHeader title={t('changeNotice.header')} />} footer={footer}>
        <Headline title={t('changeNotice.title')} accent={t('changeNotice.titleAccent')} />
        {!isEqual(defaultValues, openedInput) && <RestoredInputNotice />}
        <ErrorNotice error={preparation.error} />
        <form.AppField name="subject">
          {(field) => (
            <field.ChoiceField
              label={t('changeNotice.subject')}
              options={CHANGE_SUBJECTS.map((value) => ({
                value,
                label: t(`changeNotice.subjects.${value}`),
              }))}
            />
          )}
        </form.AppField>
        <SubjectFields form={form} subject={subject} />
        <form.AppField name="validFrom">
          {(field) => <field.DateField label={t('changeNotice.fields.validFrom')} />}
        </form.AppField>
        <Text variant="caption">{t(`changeNotice.hints.${subject}`)}</Text>
      </Screen>
    </form.AppForm>
  );
}
