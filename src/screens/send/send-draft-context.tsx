import {
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  createContext,
  use,
  useState,
} from 'react';

import type {SendDraft} from '@app/core/transaction/send-draft';

type SendDraftSetter = Dispatch<SetStateAction<SendDraft>>;

// Separate contexts, so that a keypad press does not render the screens that only write the draft.
const DraftContext = createContext<SendDraft | null>(null);
const SetterContext = createContext<SendDraftSetter | null>(null);

interface SendDraftProviderProps {
  createInitialDraft: () => SendDraft;
  children: ReactNode;
}

/** The draft outlives each screen of the flow, so going back loses nothing. */
export function SendDraftProvider({
  createInitialDraft,
  children,
}: SendDraftProviderProps) {
  const [draft, setDraft] = useState(createInitialDraft);
  return (
    <SetterContext value={setDraft}>
      <DraftContext value={draft}>{children}</DraftContext>
    </SetterContext>
  );
}

function requireProvider<Value>(value: Value | null): Value {
  if (value === null) {
    throw new Error('the send draft was used outside SendDraftProvider');
  }
  return value;
}

export function useSendDraftSetter(): SendDraftSetter {
  return requireProvider(use(SetterContext));
}

export function useSendDraft(): [SendDraft, SendDraftSetter] {
  return [requireProvider(use(DraftContext)), useSendDraftSetter()];
}
