import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { AddPageTile, PageTile } from './PageTile';
import { formatPageRange, getFileLabel } from './presentation';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { usePageRemoval, useSubmissionDraft } from '../../hooks/useSubmissionDraft';

const COLUMN_COUNT = 3;
const GAP = 14;
const DRAG_DELAY_MS = 200;
// A long-press handler keeps the end of a drag from counting as a press.
const DRAGGABLE_PROPS = { delayLongPress: DRAG_DELAY_MS, onLongPress() {} };
const ADD_TILE = { id: 'add' };

/** The draft's pages. Holding a page drags it; its own screen has buttons for the same. */
export function PageGrid({ scrollRef, isAdding, onAdd }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submissionDraft } = useServices();
  const { files, isFull } = useSubmissionDraft();
  const move = useAction(submissionDraft.moveFile);
  const removal = usePageRemoval();
  const [gridWidth, setGridWidth] = useState(0);
  const tileWidth = Math.max((gridWidth - GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT, 0);

  function renderItem({ item: file, index }) {
    if (file === ADD_TILE) {
      return (
        <Sortable.Handle mode="fixed-order">
          <AddPageTile width={tileWidth} isBusy={isAdding} onPress={onAdd} />
        </Sortable.Handle>
      );
    }
    const label = getFileLabel(files, index, t);
    return (
      <Sortable.Handle>
        <PageTile
          {...DRAGGABLE_PROPS}
          file={file}
          width={tileWidth}
          label={label}
          pageRange={formatPageRange(files, index)}
          onOpen={() => navigation.navigate('SubmitPage', { index })}
          onRemove={() => removal.mutate({ file, label })}
        />
      </Sortable.Handle>
    );
  }

  return (
    <View onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}>
      <Sortable.Grid
        customHandle
        dragActivationDelay={DRAG_DELAY_MS}
        columns={COLUMN_COUNT}
        columnGap={GAP}
        rowGap={GAP}
        data={isFull ? files : [...files, ADD_TILE]}
        renderItem={renderItem}
        scrollableRef={scrollRef}
        onDragEnd={({ key, toIndex }) => move.mutate({ fileId: key, toIndex })}
      />
    </View>
  );
}
