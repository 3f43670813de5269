import { create } from 'zustand';

export type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
};
export type ToastMessage = { message: string; action?: { label: string; onPress: () => unknown } };

type Overlays = {
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  toast: ToastMessage | null;
  /** The mounted hosts, topmost last. */
  hosts: string[];
};

export const useOverlays = create<Overlays>(() => ({ question: null, toast: null, hosts: [] }));

export const confirm = (question: Question): Promise<boolean> =>
  new Promise((resolve) => {
    useOverlays.getState().question?.answer(false);
    const answer = (confirmed: boolean): void => {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });

export const toast = (message: string, action?: ToastMessage['action']): void =>
  useOverlays.setState({ toast: { message, action } });

export const dismissToast = (): void => useOverlays.setState({ toast: null });
