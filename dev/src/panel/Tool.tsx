import type {FailureBody} from '@douz/domain/contracts/failure';
import {isAxiosError} from 'axios';
import type {PropsWithChildren} from 'react';

interface Props {
  title: string;
  error?: Error | null;
}

function causeOf(error: Error): string {
  return (
    (isAxiosError<FailureBody>(error) && error.response?.data.message) ||
    error.message
  );
}

export function Tool({title, error, children}: PropsWithChildren<Props>) {
  return (
    <section className="tool">
      <h3>{title}</h3>
      {children}
      {error && (
        <p role="alert" className="outcome denied">
          {causeOf(error)}
        </p>
      )}
    </section>
  );
}
