import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useBeihilfeTodos } from '../../hooks/costs/useBeihilfeTodos';
import { useStockTodos } from '../../hooks/reminders/useStock';
import { useInvoiceTodos } from '../../hooks/submissions/useInvoiceTodos';
import { useSharedFileTodos } from '../../hooks/submissions/useSharedFileTodos';
import { useSubmissionTodos } from '../../hooks/submissions/useSubmissionTodos';
import { useFormatters } from '../../hooks/useFormatters';
import { useVisitTodos } from '../../hooks/visits/useVisitTodos';
import { sortByKey } from '../../utils/sortByKey';

const LAST_DATE = '9999-12-31';

/**
 * @typedef {object} Todo
 * @property {string} id
 * @property {import('react').ComponentType} icon
 * @property {string} tone
 * @property {string} title
 * @property {string} [subtitle]
 * @property {number | null} [amountCents]
 * @property {boolean} [isUrgent] It precedes the others.
 * @property {string} [dueDate] An earlier one comes first, and a missing one last.
 * @property {() => void} onPress
 */

const sortTodos = (todos) =>
  sortByKey(todos, ({ isUrgent, dueDate }) => (isUrgent ? '' : (dueDate ?? LAST_DATE)));

/** @returns {Todo[]} Those that need no session, in order. */
export function useLocalTodos() {
  return sortTodos(useStockTodos());
}

/** @returns {Todo[]} Those of all areas, in order. Only for a signed-in user. */
export function useTodos() {
  return sortTodos([
    ...useVisitTodos(),
    ...useInvoiceTodos(),
    ...useSubmissionTodos(),
    ...useSharedFileTodos(),
    ...useBeihilfeTodos(),
    ...useLocalTodos(),
  ]);
}

function TodoRow({ todo: { icon, tone, title, subtitle, amountCents = null, onPress } }) {
  const { formatMoney } = useFormatters();
  const hasAmount = amountCents !== null;
  return (
    <ListRow
      isClamped
      icon={icon}
      tone={tone}
      title={title}
      subtitle={subtitle}
      badge={hasAmount && <Text variant="figure">{formatMoney(amountCents)}</Text>}
      trailing={hasAmount ? null : undefined}
      onPress={onPress}
    />
  );
}

/** Shows the first `maxRowCount` of `todos`, and the others on request. */
export function TodoSection({ todos, maxRowCount }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (todos.length === 0) return null;
  const toggleButton = (
    <Button
      variant="link"
      label={t(isExpanded ? 'common.todos.showFewer' : 'common.todos.showAll', {
        count: todos.length,
      })}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <Section title={t('common.todos.title')} accessory={todos.length > maxRowCount && toggleButton}>
      <CardList>
        {(isExpanded ? todos : todos.slice(0, maxRowCount)).map((todo) => (
          <TodoRow key={todo.id} todo={todo} />
        ))}
      </CardList>
    </Section>
  );
}
