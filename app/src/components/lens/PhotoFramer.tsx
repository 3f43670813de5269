import { clamp } from 'es-toolkit';
import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, type NativeTouchEvent, StyleSheet, View } from 'react-native';
import type { PhotoPart } from '../../services/device/Device.ts';
import { colors } from '../../styles/colors.ts';
import { radius } from '../../styles/metrics.ts';
import Picture from '../common/Picture.tsx';

type Props = {
  photo: string;
  label: string;
  part: PhotoPart | undefined;
  onChange: (part: PhotoPart | undefined) => void;
};

/** A smaller frame, in points, is a tap that slipped. */
const smallestSide = 16;

/** A photo on which a drag draws a frame, and a tap clears it. */
const PhotoFramer = ({ photo, label, part, onChange }: Props): ReactElement => {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [ratio, setRatio] = useState(1);
  const start = useRef<Pick<NativeTouchEvent, 'locationX' | 'locationY' | 'pageX' | 'pageY'>>(undefined);
  const width = Math.min(room.width, room.height * ratio);
  const height = width / ratio;

  const begin = ({ nativeEvent: { locationX, locationY, pageX, pageY } }: GestureResponderEvent): void => {
    start.current = { locationX, locationY, pageX, pageY };
    onChange(undefined);
  };

  // Once the finger leaves the photo, Android measures its location from another view. The page stays put.
  const stretch = ({ nativeEvent: now }: GestureResponderEvent): void => {
    if (!start.current) return;
    const { locationX: x, locationY: y, pageX, pageY } = start.current;
    const across = clamp(now.pageX - pageX, -x, width - x);
    const down = clamp(now.pageY - pageY, -y, height - y);
    if (Math.min(Math.abs(across), Math.abs(down)) < smallestSide) return;
    onChange({
      x: Math.min(x, x + across) / width,
      y: Math.min(y, y + down) / height,
      width: Math.abs(across) / width,
      height: Math.abs(down) / height,
    });
  };

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View
        style={[styles.photo, { width, height }]}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={begin}
        onResponderMove={stretch}
      >
        <Picture
          url={photo}
          size="full"
          label={label}
          onLoad={({ source }) => setRatio(source.width / source.height)}
        />
        {part && (
          <View
            style={[
              styles.frame,
              { left: part.x * width, top: part.y * height, width: part.width * width, height: part.height * height },
            ]}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
  photo: { position: 'absolute', overflow: 'hidden', borderRadius: radius.control, pointerEvents: 'box-only' },
  frame: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.control,
    boxShadow: `0 0 0 1000px ${colors.scrimDeep}`,
  },
});

export default PhotoFramer;
