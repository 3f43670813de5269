import { omit } from 'es-toolkit';
import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { Layers } from '../../stores/layers.ts';

type Props = { layers: Layers; children: ReactNode };

/** Hands its children to the modal around it. They see the contexts above that modal, and none provided inside it. */
const InnerLayer = ({ layers, children }: Props): null => {
  const id = useId();

  useLayoutEffect(() => {
    // A field that is covered must not keep the keyboard.
    Keyboard.dismiss();
    return () => layers.setState((open) => omit(open, [id]), true);
  }, [layers, id]);
  useLayoutEffect(() => layers.setState({ [id]: children }), [layers, id, children]);

  return null;
};

export default InnerLayer;
