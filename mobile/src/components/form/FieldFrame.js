import { styled } from '@tamagui/core';
import { useSelector } from '@tanstack/react-form';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { fieldContext } from './formContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Row } from '../layout';
import { useRevealView } from '../ScrollArea';
import { Text } from '../Text';

// The padding shrinks as the border grows, so that the content stays still.
const createHighlight = (borderColor) => ({
  true: { borderColor, borderWidth: 2, paddingHorizontal: 13, paddingVertical: 0 },
});

export const InputFrame = styled(Row, {
  gap: '$sm',
  minHeight: '$input',
  paddingHorizontal: '$card',
  paddingVertical: 1,
  borderRadius: '$input',
  borderWidth: 1,
  borderColor: '$inputBorder',
  backgroundColor: '$surface',
  variants: { isFocused: createHighlight('$brand'), isInvalid: createHighlight('$danger') },
});

/** Scrolls to `frameRef` after each submission of `form` that leaves the field invalid. */
function InvalidFieldScroller({ form, frameRef, isInvalid }) {
  const revealView = useRevealView();
  const finishedAttemptCount = useSelector(form.store, (state) =>
    state.isSubmitting ? 0 : state.submissionAttempts,
  );
  const revealIfInvalid = useEffectEvent(() => {
    if (isInvalid) revealView(frameRef, 'bottom');
  });
  useEffect(() => {
    if (finishedAttemptCount > 0) revealIfInvalid();
  }, [finishedAttemptCount]);
  return null;
}

/** The label above a control, unless a heading names it, and the error or hint below it. */
export function FieldFrame({ label, labelAccessory, hint, error, children }) {
  const form = useContext(fieldContext)?.form;
  const frameRef = useRef(null);
  useAnnouncement(error);
  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      {form && <InvalidFieldScroller form={form} frameRef={frameRef} isInvalid={Boolean(error)} />}
      {label ? (
        <Row justifyContent="space-between" gap="$md">
          <Text variant="captionStrong" flexShrink={1}>
            {label}
          </Text>
          {labelAccessory}
        </Row>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="$danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6, marginBottom: 4 } });
