import { Image, type ImageContentFit, type ImageLoadEventData, type ImageStyle } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, type StyleProp } from 'react-native';
import { useImageSource } from '../../hooks/useImageSource.ts';
import { useLocalPhoto } from '../../hooks/useLocalPhoto.ts';

type Props = {
  url: string;
  size?: 'thumb' | 'full';
  fit?: ImageContentFit;
  label?: string;
  /** A photo of the member, which the image library must not keep on disk, where deleting it would not reach. */
  personal?: boolean;
  style?: StyleProp<ImageStyle>;
  onLoad?: (event: ImageLoadEventData) => void;
};

/** A member's image, from the server or still on the phone. It fills its parent. */
const Picture = ({
  url,
  size = 'thumb',
  fit = 'contain',
  label = '',
  personal,
  style,
  onLoad,
}: Props): ReactElement => {
  const address = useLocalPhoto(url);
  const source = useImageSource(address, size);
  // Thumbnails are kept for offline use, so one stands in until the full image arrives.
  const thumbnail = useImageSource(size === 'full' && !personal ? address : null, 'thumb');
  return (
    <Image
      source={source}
      placeholder={thumbnail}
      placeholderContentFit={fit}
      cachePolicy={personal ? 'memory' : undefined}
      recyclingKey={address}
      contentFit={fit}
      accessibilityLabel={label}
      onLoad={onLoad}
      draggable={false}
      style={[styles.picture, style]}
    />
  );
};

const styles = StyleSheet.create({ picture: { width: '100%', height: '100%' } });

export default memo(Picture);
