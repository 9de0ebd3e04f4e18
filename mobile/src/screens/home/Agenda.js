import { useWindowDimensions } from 'react-native';

import { TodoSection, useLocalTodos, useTodos } from './TodoSection';
import { Column } from '../../components/layout';
import { DueTodaySection } from '../../components/reminders/DueTodaySection';
import { truncateAgenda } from '../../domain/reminders/agenda';
import { useAgenda } from '../../hooks/reminders/useAgenda';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useToday } from '../../hooks/useToday';

// From this window height, DOSE_ROW_COUNT doses and a to-do fit below the greeting and the card.
const MIN_TALL_HEIGHT = 780;
const DOSE_ROW_COUNT = 2;
const TODO_ROW_COUNT = 3;
const TAP_BLOCK_DURATION_MS = 600;

/**
 * Today's doses and the to-dos, both on the first screen. The to-dos come first on a day without
 * reminders, and as one row before doses that would push them out of view.
 */
function Agenda({ todos }) {
  const { height, fontScale } = useWindowDimensions();
  const { items } = useAgenda(useToday());
  const { visibleItems } = truncateAgenda(items ?? [], DOSE_ROW_COUNT, useCurrentTime());
  const isDayEmpty = items?.length === 0;
  const hasRoom = height / fontScale >= MIN_TALL_HEIGHT && visibleItems.length <= DOSE_ROW_COUNT;
  const areTodosFirst = isDayEmpty || !hasRoom;
  const todoRowCount = isDayEmpty || hasRoom ? TODO_ROW_COUNT : 1;
  // To-dos that arrive late move the dose rows, so a tap under way would mark another dose.
  const layoutKey = todos.length > 0 && (areTodosFirst ? 'above' : 'below');
  const hasMoved = useDebouncedValue(layoutKey, TAP_BLOCK_DURATION_MS) !== layoutKey;
  const todoSection = <TodoSection todos={todos} maxRowCount={todoRowCount} />;
  return (
    <>
      {areTodosFirst && todoSection}
      <Column pointerEvents={hasMoved ? 'none' : 'auto'}>
        <DueTodaySection maxRowCount={todos.length > 0 ? DOSE_ROW_COUNT : undefined} />
      </Column>
      {!areTodosFirst && todoSection}
    </>
  );
}

export const SignedInAgenda = () => <Agenda todos={useTodos()} />;

export const LocalAgenda = () => <Agenda todos={useLocalTodos()} />;
