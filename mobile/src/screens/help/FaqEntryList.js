import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';

import { CardList } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';

function FaqEntry({ question, answer }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="$textMuted" size={18} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text color="$textMuted" paddingBottom="$lg">
          {answer}
        </Text>
      )}
    </>
  );
}

export function FaqEntryList({ entries }) {
  return (
    <CardList>
      {entries.map(({ id, question, answer }) => (
        <FaqEntry key={id} question={question} answer={answer} />
      ))}
    </CardList>
  );
}
