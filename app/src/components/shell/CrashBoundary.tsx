import { Component, type ReactNode } from 'react';
import CrashScreen from '../../screens/CrashScreen.tsx';

type Props = { onCrash: (error: unknown) => void; children: ReactNode };
type State = { crashed: boolean };

/** A class, because React has no hook that catches a failed render. */
export default class CrashBoundary extends Component<Props, State> {
  override state: State = { crashed: false };

  static getDerivedStateFromError = (): State => ({ crashed: true });

  override componentDidCatch(error: unknown): void {
    this.props.onCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ crashed: false })} />;
  }
}
