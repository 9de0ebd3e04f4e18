import { View, styled } from '@tamagui/core';

export const Column = View;

export const Row = styled(View, { flexDirection: 'row', alignItems: 'center' });

export const Center = styled(View, { alignItems: 'center', justifyContent: 'center' });

export const Overlay = styled(View, { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 });

export const Divider = styled(View, { height: 1, backgroundColor: '$border' });
