import { useEffect, useId, type ReactElement } from 'react';
import { useOverlays } from '../../stores/overlays.ts';
import Dialog from './Dialog.tsx';
import Toast from './Toast.tsx';

/** iOS shows a modal over another only when it is nested inside it, so the app and each sheet have a host, and the topmost draws. */
const Overlays = (): ReactElement | null => {
  const id = useId();
  const { question, toast, hosts } = useOverlays();

  useEffect(() => {
    useOverlays.setState((state) => ({ hosts: [...state.hosts, id] }));
    return () => useOverlays.setState((state) => ({ hosts: state.hosts.filter((host) => host !== id) }));
  }, [id]);

  if (hosts.at(-1) !== id) return null;
  return (
    <>
      {toast && <Toast toast={toast} />}
      {question && <Dialog question={question} onAnswer={question.answer} />}
    </>
  );
};

export default Overlays;
