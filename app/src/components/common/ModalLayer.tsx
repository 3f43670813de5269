import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { createLayers, LayersContext } from '../../stores/layers.ts';
import InnerLayer from './InnerLayer.tsx';
import InnerLayers from './InnerLayers.tsx';

type Props = { label: string; onRequestClose: () => void; children: ReactNode };

/** Tells the modal around that another one covers it, which hides it from screen readers. */
const CoverContext = createContext<((covered: boolean) => void) | undefined>(undefined);

/** A modal would stay above a screen that a notification or a link opens, so it waits for the member to come back. */
const WhileFocused = ({ children }: Pick<Props, 'children'>): ReactNode => useIsFocused() && children;

/**
 * Covers the whole screen. When a modal closes together with one inside it, iOS dismisses only the inner one and the
 * app is left frozen. So there a layer inside another shares its modal.
 */
const ModalLayer = ({ label, onRequestClose, children }: Props): ReactElement => {
  const outerLayers = use(LayersContext);
  const isInScreen = use(NavigationContext) !== undefined;
  const [layers] = useState(createLayers);
  const coverOuter = use(CoverContext);
  const [covered, setCovered] = useState(false);

  useEffect(() => {
    // A phone's screen reader keeps to the topmost modal by itself.
    if (Platform.OS !== 'web') return;
    coverOuter?.(true);
    return () => coverOuter?.(false);
  }, [coverOuter]);

  if (outerLayers && Platform.OS === 'ios') return <InnerLayer layers={outerLayers}>{children}</InnerLayer>;
  const modal = (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
      aria-label={label}
      aria-hidden={covered}
    >
      <LayersContext value={layers}>
        <CoverContext value={setCovered}>{children}</CoverContext>
        <InnerLayers layers={layers} />
      </LayersContext>
    </Modal>
  );
  return isInScreen ? <WhileFocused>{modal}</WhileFocused> : modal;
};

export default ModalLayer;
