import { createStore } from 'zustand';

import { resetOnErasure } from './erasure';

/** The text in Translate's box, in memory only. A keystroke renders only what subscribes to it. */
export const translateDraftStore = createStore<{ text: string }>(() => ({ text: '' }));
resetOnErasure(translateDraftStore);

export function setTranslateDraft(text: string): void {
  translateDraftStore.setState({ text });
}
