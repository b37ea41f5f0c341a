import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Column } from './Layout';
import { NothingYet } from './NothingYet';
import { Backdrop } from './Page';

export function Setback({ hint, onRetry }: { hint: string; onRetry: () => unknown }) {
  return (
    <Backdrop>
      <Column fill style={{ justifyContent: 'center' }}>
        <NothingYet
          title="Something went wrong"
          hint={hint}
          action={{ label: 'Retry', onPress: onRetry }}
        />
      </Column>
    </Backdrop>
  );
}

const Crashed = ({ resetErrorBoundary }: FallbackProps) => (
  <Setback
    hint="Your walks are safe, and one under way is still being recorded."
    onRetry={resetErrorBoundary}
  />
);

export function CrashGuard({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
