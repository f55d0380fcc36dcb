import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { Screen } from './screen.tsx';
import { EmptyState } from './status-views.tsx';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Unmounts its children after a render error. "Restart" mounts them again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen contentStyle={{ flexGrow: 1 }}>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Everything you saved is still on this device."
          action={{ label: 'Restart', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
