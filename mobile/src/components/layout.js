import { View, styled } from '@tamagui/core';

export const Column = View;

export const Row = styled(View, { flexDirection: 'row', alignItems: 'center' });

export const Center = styled(View, { alignItems: 'center', justifyContent: 'center' });

/** Holds a row of seven targets. On a narrow phone it extends into the screen's margins. */
export const WeekFrame = styled(View, { alignSelf: 'center', width: '100%', minWidth: 310 });

export const Overlay = styled(View, { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 });

export const Divider = styled(View, { height: 1, backgroundColor: '$border' });
