import { useState } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Row } from '../../components/layout';

export const DRAG_DELAY_MS = 200;
const DRAGGED_SCALE = 1.08;
const NO_OFFSET = { x: 0, y: 0 };

function findNearestIndex(positions, { x, y }) {
  const distances = positions.map((position) => Math.hypot(position.x - x, position.y - y));
  return distances.indexOf(Math.min(...distances));
}

/** Returns the index that the cell at `index` would have if `drag` ended now. */
function getShiftedIndex(index, { fromIndex, toIndex }) {
  if (index > fromIndex && index <= toIndex) return index - 1;
  if (index < fromIndex && index >= toIndex) return index + 1;
  return index;
}

function Cell({ isDragged, shift, onLayout, onDrag, onDragEnd, children }) {
  const translation = useSharedValue(NO_OFFSET);

  function moveCell({ translationX: x, translationY: y }) {
    translation.set({ x, y });
    onDrag({ x, y });
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(moveCell)
    .onUpdate(moveCell)
    .onEnd(({ translationX: x, translationY: y }) => onDragEnd({ x, y }));

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = isDragged ? translation.get() : (shift ?? NO_OFFSET);
    // After a drop the new order moves the cells, so their offsets end without a transition.
    const isAnimated = shift !== null && !isDragged;
    return {
      zIndex: isDragged ? 1 : 0,
      transform: [
        { translateX: isAnimated ? withTiming(x) : x },
        { translateY: isAnimated ? withTiming(y) : y },
        { scale: withTiming(isDragged ? DRAGGED_SCALE : 1) },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={animatedStyle} onLayout={onLayout}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

/**
 * Wrapping cells that the user reorders by holding and dragging. `onMove(item, toIndex)` resolves
 * once `items` has the new order. `children` follow the cells and stay in place.
 */
export function SortableGrid({ items, columnCount, cellWidth, gap, renderItem, onMove, children }) {
  const [cellHeights, setCellHeights] = useState({});
  const [drag, setDrag] = useState(null);

  function getPosition(index) {
    let y = 0;
    for (let rowStart = 0; rowStart + columnCount <= index; rowStart += columnCount) {
      const rowItems = items.slice(rowStart, rowStart + columnCount);
      y += Math.max(...rowItems.map(({ id }) => cellHeights[id])) + gap;
    }
    return { x: (index % columnCount) * (cellWidth + gap), y };
  }

  function findTargetIndex(fromIndex, translation) {
    const positions = items.map((_item, index) => getPosition(index));
    const { x, y } = positions[fromIndex];
    return findNearestIndex(positions, { x: x + translation.x, y: y + translation.y });
  }

  function updateDrag(fromIndex, translation) {
    const toIndex = findTargetIndex(fromIndex, translation);
    if (toIndex !== drag?.toIndex) setDrag({ items, fromIndex, toIndex });
  }

  async function endDrag(fromIndex, translation) {
    await onMove(items[fromIndex], findTargetIndex(fromIndex, translation));
    setDrag(null);
  }

  // The indexes of a drag refer to the order in which it began.
  const isDragging = drag?.items === items;

  function getShift(index) {
    const [from, to] = [index, getShiftedIndex(index, drag)].map(getPosition);
    return { x: to.x - from.x, y: to.y - from.y };
  }

  return (
    <Row alignItems="flex-start" flexWrap="wrap" gap={gap}>
      {items.map((item, index) => (
        <Cell
          key={item.id}
          isDragged={isDragging && drag.fromIndex === index}
          shift={isDragging ? getShift(index) : null}
          onLayout={({ nativeEvent: { layout } }) =>
            setCellHeights((heights) => ({ ...heights, [item.id]: layout.height }))
          }
          onDrag={(translation) => updateDrag(index, translation)}
          onDragEnd={(translation) => endDrag(index, translation)}
        >
          {renderItem(item, index)}
        </Cell>
      ))}
      {children}
    </Row>
  );
}
