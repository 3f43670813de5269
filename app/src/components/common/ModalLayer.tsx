import { use, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { createLayers, LayersContext } from '../../stores/layers.ts';
import InnerLayer from './InnerLayer.tsx';
import InnerLayers from './InnerLayers.tsx';

type Props = { label: string; onRequestClose: () => void; children: ReactNode };

/**
 * Covers the whole screen. When a modal closes together with one inside it, iOS dismisses only the inner one and the
 * app is left frozen. So there a layer inside another shares its modal.
 */
const ModalLayer = ({ label, onRequestClose, children }: Props): ReactElement => {
  const outerLayers = use(LayersContext);
  const [layers] = useState(createLayers);

  if (outerLayers && Platform.OS === 'ios') return <InnerLayer layers={outerLayers}>{children}</InnerLayer>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onRequestClose} aria-label={label}>
      <LayersContext value={layers}>
        {children}
        <InnerLayers layers={layers} />
      </LayersContext>
    </Modal>
  );
};

export default ModalLayer;
