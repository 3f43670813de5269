import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Layers } from '../../stores/layers.ts';

type Props = { layers: Layers };

const InnerLayers = ({ layers }: Props): ReactNode =>
  Object.entries(useStore(layers)).map(([id, content], index, all) => (
    <View
      key={id}
      collapsable={false}
      accessibilityViewIsModal={index === all.length - 1}
      style={StyleSheet.absoluteFill}
    >
      {content}
    </View>
  ));

export default InnerLayers;
