import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import FileIcon from 'lucide-react-native/icons/file';
import Files from 'lucide-react-native/icons/files';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DuplicateFileNotices } from './DuplicateFileNotices';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Headline } from '../../components/Headline';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { FileThumbnail } from '../../components/media/FileThumbnail';
import { Notice } from '../../components/Notice';
import { RadioRow } from '../../components/RadioRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { hasUserInput } from '../../domain/submissions/drafts';
import { useSubmissionDraft } from '../../hooks/submissions/useSubmissionDraft';
import { showToast } from '../../hooks/toasts';
import { useFormatters } from '../../hooks/useFormatters';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';
import { joinLabels } from '../../utils/joinLabels';

const THUMBNAIL_WIDTH = 36;

function SharedFileRow({ file: { name, attachment }, onOpen, onRemove }) {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatters();
  if (!attachment) {
    return (
      <ListRow leading={<Spinner />} title={name} subtitle={t('sharedFiles.opening')} isClamped />
    );
  }
  return (
    <Row>
      <Column flex={1}>
        <ListRow
          leading={<FileThumbnail file={attachment} width={THUMBNAIL_WIDTH} />}
          title={name}
          subtitle={joinLabels(
            t('media.pageCount', { count: attachment.pageCount }),
            formatByteCount(attachment.byteCount),
          )}
          isClamped
          trailing={null}
          onPress={onOpen}
        />
      </Column>
      <IconButton icon={X} label={t('sharedFiles.remove', { name })} onPress={onRemove} />
    </Row>
  );
}

function GroupingQuestion({ fileCount, grouping, onChange }) {
  const { t } = useTranslation();
  const question = t('sharedFiles.grouping.question');
  return (
    <Section title={question}>
      <CardList role="radiogroup" aria-label={question}>
        {Object.entries({ one: FileIcon, several: Files }).map(([name, icon]) => (
          <RadioRow
            key={name}
            icon={icon}
            title={t(`sharedFiles.grouping.${name}`, { fileCount })}
            subtitle={t(`sharedFiles.grouping.${name}Hint`)}
            isSelected={grouping === name}
            onPress={() => onChange(name)}
          />
        ))}
      </CardList>
    </Section>
  );
}

function AssignmentActions({ navigation, files, grouping, hasDraft, isDisabled, onAssigned }) {
  const { t } = useTranslation();
  const { sharedFiles } = useServices();
  const draftAddition = useMutationWithErrorToast(() => sharedFiles.addToDraft(files), {
    onSuccess(_result, nextRouteName) {
      onAssigned();
      navigation.popTo(nextRouteName);
    },
  });
  const keeping = useMutationWithErrorToast(sharedFiles.keepAsInvoices, {
    onSuccess(ids) {
      onAssigned();
      showToast({ title: t('sharedFiles.kept', { count: ids.length }) });
      if (ids.length === 1) navigation.replace('SubmissionDetail', { id: ids[0] });
      else navigation.popTo('Tabs', { screen: 'Submissions', params: { filter: 'kept' } });
    },
  });
  const draftProps = {
    isBusy: draftAddition.isPending,
    isDisabled: isDisabled || keeping.isPending,
    onPress: () => draftAddition.mutate(hasDraft ? 'SubmitReview' : 'SubmitType'),
  };
  const keepProps = {
    isBusy: keeping.isPending,
    isDisabled: isDisabled || draftAddition.isPending,
    onPress: () => keeping.mutate(grouping === 'several' ? files.map((file) => [file]) : [files]),
  };

  if (grouping === 'several') {
    const label = t('sharedFiles.keepSeveral', { fileCount: files.length });
    return <Button icon={Archive} label={label} {...keepProps} />;
  }
  return hasDraft ? (
    <>
      <Button icon={Archive} label={t('sharedFiles.keepAsNew')} {...keepProps} />
      <Button variant="link" label={t('sharedFiles.addToDraft')} {...draftProps} />
    </>
  ) : (
    <>
      <Button label={t('common.continue')} {...draftProps} />
      <Button variant="link" label={t('sharedFiles.keep')} {...keepProps} />
    </>
  );
}

export function SharedFilesScreen({ navigation }) {
  const { t } = useTranslation();
  const { sharedFiles } = useServices();
  const allFiles = useStore(sharedFiles.store, (state) => state.sharedFiles);
  const draft = useSubmissionDraft();
  const [chosenGrouping, setChosenGrouping] = useState(null);
  const fileImport = useMutation({ mutationFn: sharedFiles.importFiles });
  const removal = useMutationWithErrorToast(sharedFiles.removeFiles);

  const files = allFiles.filter(({ error }) => !error);
  const refusedFiles = allFiles.filter(({ error }) => error);
  const pendingCount = files.filter(({ source }) => source).length;
  const grouping = files.length > 1 ? chosenGrouping : 'one';
  const hasDraft = hasUserInput(draft);

  const { mutate: importFiles } = fileImport;
  useEffect(() => {
    if (pendingCount > 0) importFiles();
  }, [importFiles, pendingCount]);

  const dismissRefusals = () => removal.mutate(refusedFiles);

  function closeScreen() {
    dismissRefusals();
    navigation.goBack();
  }

  const openFile = ({ attachment, name }) =>
    navigation.navigate('Viewer', { files: [attachment], title: name, shareName: 'document' });

  const footer =
    files.length > 0 ? (
      <AssignmentActions
        navigation={navigation}
        files={files}
        grouping={grouping}
        hasDraft={hasDraft}
        isDisabled={pendingCount > 0 || grouping === null}
        onAssigned={dismissRefusals}
      />
    ) : (
      <Button label={t('common.done')} onPress={closeScreen} />
    );

  return (
    <Screen
      header={<ScreenHeader navigationType="close" onNavigate={closeScreen} />}
      footer={footer}
    >
      <Headline
        title={t('sharedFiles.title')}
        accent={t('sharedFiles.titleAccent')}
        subtitle={t(allFiles.length > 0 ? 'sharedFiles.hint' : 'sharedFiles.emptyHint')}
      />
      <ErrorNotice
        error={fileImport.error}
        actions={[{ label: t('common.retry'), onPress: () => importFiles() }]}
      />
      {refusedFiles.map(({ id, name, error }) => (
        <ErrorNotice key={id} title={name} error={error} isBackground />
      ))}
      <DuplicateFileNotices files={files.flatMap(({ attachment }) => attachment ?? [])} />
      {files.length > 1 && (
        <GroupingQuestion
          fileCount={files.length}
          grouping={grouping}
          onChange={setChosenGrouping}
        />
      )}
      {files.length > 0 && (
        <CardList>
          {files.map((file) => (
            <SharedFileRow
              key={file.id}
              file={file}
              onOpen={() => openFile(file)}
              onRemove={() => removal.mutate([file])}
            />
          ))}
        </CardList>
      )}
      {hasDraft && files.length > 0 && (
        <Notice
          tone="info"
          icon={PencilLine}
          title={t('submissions.draft.title')}
          message={t('sharedFiles.draftStays')}
        />
      )}
    </Screen>
  );
}
