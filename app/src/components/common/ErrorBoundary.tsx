import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/theme';
import { ErrorState } from './QueryView';

function ErrorPage({ onRetry }: { onRetry: () => void }) {
  return (
    <View style={useStyles().page}>
      <ErrorState error={undefined} onRetry={onRetry} />
    </View>
  );
}

/** Keeps a rendering error from taking down anything outside `children`. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError ? <ErrorPage onRetry={() => this.setState({ hasError: false })} /> : this.props.children;
  }
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.ground },
}));
