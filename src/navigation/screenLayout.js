import { ErrorBoundary } from 'react-error-boundary';
import FailureScreen from '../screens/FailureScreen';

/** Wraps each screen, so that one that throws offers a way back and leaves the others working. */
export default function screenLayout({ navigation, children }) {
  const fallback = ({ resetErrorBoundary }) => (
    <FailureScreen
      messageKey="failure.screen"
      onRetry={() => resetErrorBoundary()}
      onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
    />
  );
  return <ErrorBoundary fallbackRender={fallback}>{children}</ErrorBoundary>;
}
