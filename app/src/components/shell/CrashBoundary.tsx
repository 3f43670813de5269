import { Component, createContext, type ReactNode } from 'react';
import CrashScreen from '../../screens/CrashScreen.tsx';

type Props = { onCrash: (error: unknown) => void; children: ReactNode };
type State = { crashed: boolean; restarted: boolean };

/** Whether the app has been started again from the crash screen. */
export const RestartedContext = createContext(false);

/** A class, because React has no hook that catches a failed render. */
export default class CrashBoundary extends Component<Props, State> {
  override state: State = { crashed: false, restarted: false };

  static getDerivedStateFromError = (): Partial<State> => ({ crashed: true });

  override componentDidCatch(error: unknown): void {
    this.props.onCrash(error);
  }

  override render(): ReactNode {
    const { crashed, restarted } = this.state;
    if (crashed) return <CrashScreen onRestart={() => this.setState({ crashed: false, restarted: true })} />;
    return <RestartedContext value={restarted}>{this.props.children}</RestartedContext>;
  }
}
