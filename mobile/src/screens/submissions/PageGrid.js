import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { AddPageTile, PageTile } from './PageTile';
import { formatPageRange, getFileLabel } from '../../components/submissions/submissionLabels';
import { usePageRemoval, useSubmissionDraft } from '../../hooks/submissions/useSubmissionDraft';
import { useServices } from '../../hooks/useServices';
import { useShowError } from '../../hooks/useShowError';

const GAP = 14;
const DRAG_DELAY_MS = 200;
const ADD_PAGE_ITEM = { id: 'addPage' };
// A long-press handler keeps the end of a drag from counting as a press.
const DRAGGABLE_PROPS = { delayLongPress: DRAG_DELAY_MS, onLongPress() {} };

/** The draft's pages. Holding a page drags it; its own screen has buttons for the same. */
export function PageGrid({ columnCount, isAdding, onAdd }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submissionDraft } = useServices();
  const { files, pageCount, isFull } = useSubmissionDraft();
  const removal = usePageRemoval();
  const showError = useShowError();
  const [gridWidth, setGridWidth] = useState(0);
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const tileWidth = Math.max(Math.floor((gridWidth - GAP * (columnCount - 1)) / columnCount), 0);

  async function moveFile({ fromIndex, toIndex }) {
    try {
      await submissionDraft.moveFile({ fileId: files[fromIndex].id, toIndex });
    } catch (error) {
      showError(error);
      // The grid keeps the dropped order in its own state, which a new key resets.
      setFailedMoveCount((count) => count + 1);
    }
  }

  function renderTile({ item, index }) {
    if (item === ADD_PAGE_ITEM) {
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
          file={item}
          width={tileWidth}
          label={label}
          pageRange={pageCount > 1 && formatPageRange(files, index)}
          onOpen={() => navigation.navigate('SubmitPage', { index })}
          onRemove={() => removal.mutate({ file: item, label })}
        />
      </Sortable.Handle>
    );
  }

  return (
    <View style={styles.grid} onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}>
      <Sortable.Grid
        key={failedMoveCount}
        data={isFull ? files : [...files, ADD_PAGE_ITEM]}
        renderItem={renderTile}
        columns={columnCount}
        columnGap={GAP}
        rowGap={GAP}
        customHandle
        dragActivationDelay={DRAG_DELAY_MS}
        enableActiveItemSnap={false}
        inactiveItemOpacity={1}
        onDragEnd={moveFile}
      />
    </View>
  );
}

// A dragged page stays above the content that follows the grid.
const styles = StyleSheet.create({ grid: { zIndex: 1 } });
