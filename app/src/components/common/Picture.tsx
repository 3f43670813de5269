import { Image, type ImageContentFit, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp } from 'react-native';
import { useImageSource } from '../../hooks/useImageSource.ts';
import { useLocalPhoto } from '../../hooks/useLocalPhoto.ts';

type Props = {
  url: string;
  size?: 'thumb' | 'full';
  fit?: ImageContentFit;
  label?: string;
  style?: StyleProp<ImageStyle>;
};

/** A member's image, from the server or still on the phone. It fills its parent. */
const Picture = ({ url, size = 'thumb', fit = 'contain', label = '', style }: Props): ReactElement => {
  const address = useLocalPhoto(url);
  const source = useImageSource(address, size);
  // Thumbnails are kept for offline use, so one stands in until the full image arrives.
  const thumbnail = useImageSource(address, 'thumb');
  return (
    <Image
      source={source}
      placeholder={size === 'full' ? thumbnail : undefined}
      placeholderContentFit={fit}
      recyclingKey={address}
      contentFit={fit}
      accessibilityLabel={label}
      draggable={false}
      style={[styles.picture, style]}
    />
  );
};

const styles = StyleSheet.create({ picture: { width: '100%', height: '100%' } });

export default Picture;
