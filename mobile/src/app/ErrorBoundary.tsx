import { Component, type ReactNode } from "react";
import Button from "@/src/components/Button";
import EmptyState from "@/src/components/EmptyState";
import PageBackground from "@/src/components/PageBackground";
import { getDependencies } from "@/src/lib/startup/dependencies";
import { restartApp } from "@/src/lib/device/appLocation";

type Props = { children: ReactNode };
type State = { hasError: boolean };

export default class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    getDependencies().reportError?.(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <PageBackground isCentered>
        <EmptyState
          icon="alert-triangle"
          title="Something went wrong"
          message="This page couldn't be shown. Your card, tickets and bookings are safe."
        >
          <Button label="Back to Home" icon="home" onPress={restartApp} />
        </EmptyState>
      </PageBackground>
    );
  }
}
