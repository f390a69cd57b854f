import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { StatusMessage } from './ui';

interface ErrorBoundaryProps {
  /** Passed as text, because the failure may precede the translations. */
  texts: { title: string; message: string; action: string };
  onError: () => void;
  children: ReactNode;
}

/** Replaces a tree that failed to render with a button that mounts it afresh. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch() {
    this.props.onError();
  }

  override render() {
    const { texts, children } = this.props;
    if (!this.state.hasError) return children;
    return (
      <View className="flex-1 justify-center bg-page px-screen">
        <StatusMessage
          icon="alert-circle-outline"
          tone="danger"
          title={texts.title}
          message={texts.message}
          action={{ label: texts.action, onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    );
  }
}
