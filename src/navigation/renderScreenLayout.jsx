import { Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import LoadingState from '../components/common/LoadingState';
import ScreenFailure from './ScreenFailure';

export const renderScreenLayout = ({ children }) => (
  <ErrorBoundary FallbackComponent={ScreenFailure}>
    <Suspense fallback={<LoadingState />}>{children}</Suspense>
  </ErrorBoundary>
);
