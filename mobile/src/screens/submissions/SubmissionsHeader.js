import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';

// The title and three buttons need this width at the default text size.
const MIN_SINGLE_ROW_WIDTH = 390;
const MAX_SEARCH_LENGTH = 100;

/** The title, the search, and the buttons for the costs and a new submission. */
export function SubmissionsHeader({ hasRows, searchText, onChangeSearchText, onAdd }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const [isSearchOpen, setIsSearchOpen] = useState(searchText !== '');
  const title = t('common.tabs.Submissions');

  function toggleSearch() {
    onChangeSearchText('');
    setIsSearchOpen(!isSearchOpen);
  }

  const addButton = (
    <IconButton variant="primary" icon={Plus} label={t('submissions.new')} onPress={onAdd} />
  );
  const costsButton = (
    <IconButton
      variant="muted"
      icon={ChartColumn}
      label={t('submissions.list.costs')}
      onPress={() => navigation.navigate('Costs')}
    />
  );
  const searchField = (
    <SearchField
      autoFocus={isSearchOpen}
      label={t('submissions.search.label')}
      value={searchText}
      maxLength={MAX_SEARCH_LENGTH}
      onChangeText={onChangeSearchText}
    />
  );

  if (!hasRows) return <TabHeader title={title} action={addButton} />;
  if (width / fontScale < MIN_SINGLE_ROW_WIDTH) {
    return (
      <>
        <TabHeader title={title} action={addButton} />
        <Row gap="$sm">
          <Column flex={1}>{searchField}</Column>
          {costsButton}
        </Row>
      </>
    );
  }
  const buttons = (
    <Row gap={5}>
      <IconButton
        variant="muted"
        icon={isSearchOpen ? X : Search}
        label={t(isSearchOpen ? 'submissions.search.close' : 'submissions.search.open')}
        onPress={toggleSearch}
      />
      {costsButton}
      {addButton}
    </Row>
  );
  return (
    <>
      <TabHeader title={title} action={buttons} />
      {isSearchOpen && searchField}
    </>
  );
}
