import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddPageTile, PageTile } from './PageTile';
import { DRAG_DELAY_MS, SortableGrid } from './SortableGrid';
import { formatPageRange, getFileLabel } from '../../components/submissions/presentation';
import { usePageRemoval, useSubmissionDraft } from '../../hooks/submissions/useSubmissionDraft';
import { useServices } from '../../hooks/useServices';
import { useShowError } from '../../hooks/useShowError';

const COLUMN_COUNT = 3;
const GAP = 14;
// A long-press handler keeps the end of a drag from counting as a press.
const DRAGGABLE_PROPS = { delayLongPress: DRAG_DELAY_MS, onLongPress() {} };

/** The draft's pages. Holding a page drags it; its own screen has buttons for the same. */
export function PageGrid({ isAdding, onAdd }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submissionDraft } = useServices();
  const { files, isFull } = useSubmissionDraft();
  const removal = usePageRemoval();
  const showError = useShowError();
  const [tileWidth, setTileWidth] = useState(0);

  function updateTileWidth({ nativeEvent: { layout } }) {
    setTileWidth(Math.max(Math.floor((layout.width - GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT), 0));
  }

  const moveFile = (file, toIndex) =>
    submissionDraft.moveFile({ fileId: file.id, toIndex }).catch(showError);

  function renderTile(file, index) {
    const label = getFileLabel(files, index, t);
    return (
      <PageTile
        {...DRAGGABLE_PROPS}
        file={file}
        width={tileWidth}
        label={label}
        pageRange={formatPageRange(files, index)}
        onOpen={() => navigation.navigate('SubmitPage', { index })}
        onRemove={() => removal.mutate({ file, label })}
      />
    );
  }

  return (
    <View style={styles.grid} onLayout={updateTileWidth}>
      <SortableGrid
        items={files}
        columnCount={COLUMN_COUNT}
        cellWidth={tileWidth}
        gap={GAP}
        renderItem={renderTile}
        onMove={moveFile}
      >
        {!isFull && <AddPageTile width={tileWidth} isBusy={isAdding} onPress={onAdd} />}
      </SortableGrid>
    </View>
  );
}

// A dragged page stays above the content that follows the grid.
const styles = StyleSheet.create({ grid: { zIndex: 1 } });
