import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import type { AddAction } from '../components/common/AddMenu.tsx';
import { useAccount } from './useAccount.ts';
import { useCapabilities } from './useCapabilities.ts';
import { useOnline } from './useOnline.ts';
import { type PhotoSource, usePhotoPicker } from './usePhotoPicker.ts';
import { useShownFailure } from './useShownFailure.ts';

/** The ways to bring photos of new pieces in. They lead to the review, or straight to the form if the lens is out. */
export const useAddPhotos = (): AddAction[] => {
  const navigation = useNavigation();
  const { imports } = useAccount();
  const { sources, pick } = usePhotoPicker();
  const showingFailure = useShownFailure();
  const capabilities = useCapabilities();
  const lensIsOut = !useOnline() || (capabilities !== undefined && capabilities.lens !== 'ready');

  const addFrom = async (source: PhotoSource['source']): Promise<void> => {
    const onProgress = (done: number, total: number): void => imports.state.setState({ preparing: { done, total } });
    const photos = await pick({ source, multiple: true, onProgress });
    const [first] = (await showingFailure(imports.add(photos.map(({ uri }) => uri))).catch(noop)) ?? [];
    imports.state.setState({ preparing: undefined });
    // Hundreds of photos take a while, and the member may have gone elsewhere.
    if (!first || !navigation.isFocused()) return;
    if (lensIsOut) navigation.navigate('NewPiece', { id: first.id });
    else navigation.navigate('Review');
  };

  return sources.map(({ source, ...action }) => ({ ...action, onPress: () => addFrom(source) }));
};
