import { useNavigation } from '@react-navigation/native';
import { create } from 'zustand';
import type { AddAction } from '../components/common/AddMenu.tsx';
import { usePhotoPicker } from './usePhotoPicker.ts';

/** Chosen photos that wait to be described, the current one first. */
export const usePhotosToAdd = create<{ uris: string[] }>(() => ({ uris: [] }));

/** The ways to bring photos of new pieces in. */
export const useAddPhotos = (): AddAction[] => {
  const navigation = useNavigation();
  const { sources, pick } = usePhotoPicker();
  return sources.map(({ source, ...action }) => ({
    ...action,
    onPress: async () => {
      const photos = await pick({ source, multiple: true });
      if (photos.length === 0) return;
      usePhotosToAdd.setState({ uris: photos.map(({ uri }) => uri) });
      navigation.navigate('AddPiece');
    },
  }));
};
