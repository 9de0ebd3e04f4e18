import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Fraunces_400Regular_Italic } from '@expo-google-fonts/fraunces/400Regular_Italic';
import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';

export const FONT_SOURCES = {
  DMSans_400Regular,
  DMSans_600SemiBold,
  DMSans_700Bold,
  Fraunces_400Regular_Italic,
  Fraunces_500Medium,
};
