import { Component, type ReactNode } from "react";
import { getFailureKind, type FailureKind } from "@/context/runtime";
import { FailureScreen } from "./FailureScreen";

interface CrashBoundaryState {
  failureKind: FailureKind | null;
}

export class CrashBoundary extends Component<{ onRetry: () => void; children: ReactNode }, CrashBoundaryState> {
  override state: CrashBoundaryState = { failureKind: null };

  static getDerivedStateFromError(error: unknown): CrashBoundaryState {
    return { failureKind: getFailureKind(error, "crash") };
  }

  private readonly handleRetry = (): void => {
    this.props.onRetry();
    this.setState({ failureKind: null });
  };

  override render(): ReactNode {
    const { failureKind } = this.state;
    return failureKind ? <FailureScreen kind={failureKind} onRetry={this.handleRetry} /> : this.props.children;
  }
}
