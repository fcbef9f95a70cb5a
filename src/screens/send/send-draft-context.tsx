import {action, observable} from 'mobx';
import {
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  createContext,
  use,
  useState,
} from 'react';

import type {SendDraft} from '@app/core/transaction/send-draft';

type SendDraftState = [SendDraft, Dispatch<SetStateAction<SendDraft>>];

const SendDraftContext = createContext<SendDraftState | null>(null);

/** The draft is observable, so a keypad press renders only the screen that reads the amount. */
function createDraftState(initialDraft: SendDraft): SendDraftState {
  const draft = observable(initialDraft, {}, {deep: false});
  const setDraft = action((update: SetStateAction<SendDraft>) => {
    Object.assign(draft, typeof update === 'function' ? update(draft) : update);
  });
  return [draft, setDraft];
}

interface SendDraftProviderProps {
  createInitialDraft: () => SendDraft;
  children: ReactNode;
}

/** The draft outlives each screen of the flow, so going back loses nothing. */
export function SendDraftProvider({
  createInitialDraft,
  children,
}: SendDraftProviderProps) {
  const [state] = useState(() => createDraftState(createInitialDraft()));
  return <SendDraftContext value={state}>{children}</SendDraftContext>;
}

/** A component that renders a field of the draft must be an `observer`. */
export function useSendDraft(): SendDraftState {
  const state = use(SendDraftContext);
  if (state === null) {
    throw new Error('useSendDraft was called outside SendDraftProvider');
  }
  return state;
}
