import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrentCheckupRow } from './checkups/CurrentCheckupRow';
import { RecentEntries } from './RecentEntries';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { Headline } from '../../components/Headline';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ConflictNotice } from '../../components/record/ConflictNotice';
import { PersonAvatar } from '../../components/record/PersonAvatar';
import { UnavailableEntryScreen } from '../../components/record/UnavailableEntryScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import {
  listPossibleValues,
  listPossibleLists,
  stackAlternatives,
  describeAlternatives,
  describeName,
} from '../../domain/record/alternatives';
import { SECTIONS, SECTION_KINDS, sortEntries } from '../../domain/record/sections';
import { useLoadedEntry, useSectionEntries } from '../../hooks/record/useRecord';
import { useRecordNavigation } from '../../hooks/record/useRecordNavigation';
import {
  useRecordViews,
  useSectionAppearance,
  useTextContext,
} from '../../hooks/record/useRecordViews';
import { useFormatters } from '../../hooks/useFormatters';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';
import { joinLabels } from '../../utils/joinLabels';

// A longer name would wrap beside the avatar at the title size.
const MAX_TITLE_LENGTH = 14;

function SectionRow({ personId, section }) {
  const getSectionAppearance = useSectionAppearance();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useTextContext();
  const { summarizeEntries } = useRecordViews().kinds[SECTION_KINDS[section]];
  const entries = useSectionEntries(section, personId);
  const summaries = listPossibleLists(entries).map((list) =>
    list.length > 0 ? summarizeEntries(sortEntries(list), context) : t('record.noneYet'),
  );
  return (
    <ListRow
      isClamped={summaries.length === 1}
      {...getSectionAppearance(section)}
      title={t(`record.sections.${section}.title`)}
      subtitle={stackAlternatives(summaries, t)}
      trailing={
        <Row gap="$sm">
          {entries.length > 0 && (
            <Text variant="figure" color="$textMuted">
              {entries.length}
            </Text>
          )}
          <Icon icon={ChevronRight} color="$textMuted" size={18} />
        </Row>
      }
      onPress={() => navigation.navigate('EntryList', { personId, section })}
    />
  );
}

function PersonHeading({ person }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const name = describeName(person, t);
  const date = describeAlternatives(person, ({ birthDate }) => formatDate(birthDate), t);
  return (
    <Row gap="$lg" marginBottom="$xs">
      <PersonAvatar person={person} size={68} />
      <Column flex={1} gap={2}>
        <Headline
          inset={84}
          title={name}
          variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
        />
        <Text variant="caption">
          {joinLabels(
            describeAlternatives(person, ({ relation }) => t(`record.relations.${relation}`), t),
            t('record.born', { date }),
          )}
        </Text>
      </Column>
    </Row>
  );
}

export function PersonScreen({ route }) {
  const getSectionAppearance = useSectionAppearance();
  const { t } = useTranslation();
  const { personId } = route.params;
  const { CareLogRow } = useRecordViews();
  const { openEditor, openNewEditor } = useRecordNavigation();
  const person = useLoadedEntry('person', personId);
  const sharing = useMutationWithErrorToast(useServices().recordSharing.sharePdf);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!person) return <UnavailableEntryScreen />;

  const allergies = stackAlternatives(
    listPossibleValues(person).map((value) => value.allergies),
    t,
  );
  const headerActions = (
    <>
      <IconButton
        icon={Share}
        label={t('record.sharePdf')}
        isBusy={sharing.isPending}
        onPress={() => sharing.mutate(person)}
      />
      <IconButton icon={Pencil} label={t('common.edit')} onPress={() => openEditor(person)} />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader actions={headerActions} />}
      footer={
        <Button icon={Plus} label={t('record.addEntry')} onPress={() => setIsSheetOpen(true)} />
      }
    >
      <PersonHeading person={person} />
      <ConflictNotice entry={person} />
      {allergies ? (
        <Notice
          tone="accent"
          icon={TriangleAlert}
          title={t('record.fields.allergies')}
          message={allergies}
        />
      ) : null}
      <CardList>
        {SECTIONS.map((section) => (
          <SectionRow key={section} personId={personId} section={section} />
        ))}
        <CareLogRow person={person} />
      </CardList>
      <CurrentCheckupRow person={person} />
      <RecentEntries personId={personId} />
      <ActionSheet
        isOpen={isSheetOpen}
        title={t('record.addEntry')}
        actions={SECTIONS.map((section) => ({
          ...getSectionAppearance(section),
          title: t(`record.sections.${section}.one`),
          onPress: () => openNewEditor(section, { personId }),
        }))}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
