import {useServices} from './use-services';

/** Call the result only on a tap. A read that the system refuses leaves nothing to paste. */
export function useClipboardReader(): () => Promise<string> {
  const {clipboard} = useServices();
  return () => clipboard.readText().catch(() => '');
}
