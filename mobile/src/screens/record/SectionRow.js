import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { SECTION_APPEARANCE } from './sectionAppearance';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useSectionEntries } from '../../hooks/useRecord';
import { useToday } from '../../hooks/useToday';
import { summarizeSection } from '../../utils/record/summarizeSection';

export function SectionRow({ personId, section }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const today = useToday();
  const entries = useSectionEntries(section, personId);
  return (
    <ListRow
      isClamped
      {...SECTION_APPEARANCE[section]}
      title={t(`record.sections.${section}.title`)}
      subtitle={summarizeSection(section, entries, { t, formatters, today })}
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
