import { Component } from "react";
import { useTranslation } from "react-i18next";

import Button from "./Button";
import EmptyState from "./EmptyState";
import ScreenLayout from "./ScreenLayout";

function ErrorFallback({ onRetry }) {
  const { t } = useTranslation();

  return (
    <ScreenLayout
      footer={<Button label={t("common.retry")} onPress={onRetry} />}
    >
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
      />
    </ScreenLayout>
  );
}

/** Reports a render error to `onError`. A retry mounts `children` again. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}
