import {type Dispatch, type SetStateAction, createContext, use} from 'react';

import type {SendDraft} from '@app/core/send-draft';

type SendDraftState = [SendDraft, Dispatch<SetStateAction<SendDraft>>];

export const SendDraftContext = createContext<SendDraftState | null>(null);

/** The draft outlives each screen of the flow, so going back loses nothing. */
export function useSendDraft(): SendDraftState {
  const state = use(SendDraftContext);
  if (state === null) {
    throw new Error('useSendDraft was called outside SendDraftContext');
  }
  return state;
}
