import { Session } from 'node:inspector';

const PROGRAMMING_ERROR = /^(Type|Reference)Error/;

/** Reports each programming error thrown in a bundle, also one that is caught and so would show only as a wrong result. */
export function watchThrows(bundlePath: string, report: (stack: string) => void): () => void {
  const session = new Session();
  session.connect();
  session.on('Debugger.paused', ({ params }) => {
    const stack = (params.data as { description?: string } | undefined)?.description ?? '';
    if (PROGRAMMING_ERROR.test(stack) && stack.includes(bundlePath)) report(stack);
  });
  session.post('Debugger.enable');
  session.post('Debugger.setPauseOnExceptions', { state: 'all' });
  return () => session.disconnect();
}
