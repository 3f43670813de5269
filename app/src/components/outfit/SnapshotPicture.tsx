import type { MediaSize } from '@pleat/core/api/media';
import { useCallback, type ReactElement } from 'react';
import { Image, Platform, StyleSheet } from 'react-native';
import { useImageSource } from '../../hooks/useImageSource.ts';
import { useLocalPhoto } from '../../hooks/useLocalPhoto.ts';

type Props = { url: string; size: MediaSize; onLoad: (url: string) => void };

/** React Native's own image view, because view-shot stretches expo-image's in a browser. */
const SnapshotPicture = ({ url, size, onLoad }: Props): ReactElement | undefined => {
  const source = useImageSource(useLocalPhoto(url), size);
  // A browser loads the image afresh whenever this handler changes.
  const report = useCallback(() => onLoad(url), [onLoad, url]);
  return (
    source && (
      <Image
        // Android sends the bearer header only for a source in a list, and a browser takes no list.
        source={Platform.OS === 'android' ? [source] : source}
        resizeMode="contain"
        fadeDuration={0}
        onLoad={report}
        style={StyleSheet.absoluteFill}
      />
    )
  );
};

export default SnapshotPicture;
