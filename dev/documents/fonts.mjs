import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

export const FONT_PATHS = {
  body: require.resolve('@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf'),
  strong: require.resolve('@expo-google-fonts/dm-sans/600SemiBold/DMSans_600SemiBold.ttf'),
  heading: require.resolve('@expo-google-fonts/fraunces/500Medium/Fraunces_500Medium.ttf'),
};
