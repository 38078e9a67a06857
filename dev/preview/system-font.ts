import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_400Regular_Italic } from '@expo-google-fonts/roboto/400Regular_Italic';
import { Roboto_600SemiBold } from '@expo-google-fonts/roboto/600SemiBold';
import { Roboto_600SemiBold_Italic } from '@expo-google-fonts/roboto/600SemiBold_Italic';
import { Asset } from 'expo-asset';

const FONT_FACES = [
  { asset: Roboto_400Regular, weight: '400', style: 'normal' },
  { asset: Roboto_400Regular_Italic, weight: '400', style: 'italic' },
  { asset: Roboto_600SemiBold, weight: '600', style: 'normal' },
  { asset: Roboto_600SemiBold_Italic, weight: '600', style: 'italic' },
];

/** Provides Android's system font, which react-native-web asks for and most Linux machines lack. */
export async function loadSystemFont(): Promise<void> {
  const fontFaces = FONT_FACES.map(
    ({ asset, ...descriptors }) =>
      new FontFace('Roboto', `url("${Asset.fromModule(asset).uri}")`, descriptors),
  );
  fontFaces.forEach((fontFace) => document.fonts.add(fontFace));
  await Promise.all(fontFaces.map((fontFace) => fontFace.load()));
}
