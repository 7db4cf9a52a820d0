import { countCodePoints, MAX_CONTACT_LENGTH, MAX_FEEDBACK_LENGTH } from '@tildes/domain/limits';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createStore, useStore } from 'zustand';

import { Button } from '@/components/Button';
import { canSubmitText } from '@/components/canSubmitText';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { BackHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toast';
import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/services/ServicesProvider';
import { resetOnErasure } from '@/storage/erasure';

import { FeedbackList } from './FeedbackList';
import { submitFeedback } from './feedbackQueue';

const EMPTY_DRAFT = { text: '', contact: '' };

// The draft outlives the screen, so that going back loses nothing.
const draftStore = createStore(() => EMPTY_DRAFT);
resetOnErasure(draftStore);

export function FeedbackScreen(): ReactNode {
  const { t } = useI18n();
  const { api } = useServices();
  const draft = useStore(draftStore);
  const isContactTooLong = countCodePoints(draft.contact) > MAX_CONTACT_LENGTH;
  const canSend = canSubmitText(draft.text, MAX_FEEDBACK_LENGTH) && !isContactTooLong;

  async function sendDraft(): Promise<void> {
    Keyboard.dismiss();
    draftStore.setState(EMPTY_DRAFT);
    const status = await submitFeedback(api, draft);
    showToast(t(status === 'sent' ? 'feedback.thanks' : 'feedback.queuedHint'));
  }

  return (
    <Screen
      header={<BackHeader title={t('feedback.title')} />}
      footer={
        <Button icon="send" label={t('feedback.send')} disabled={!canSend} onPress={sendDraft} />
      }
    >
      <TextField
        multiline
        label={t('feedback.message')}
        placeholder={t('feedback.messagePlaceholder')}
        value={draft.text}
        onChangeText={(text) => draftStore.setState({ text })}
        characterLimit={MAX_FEEDBACK_LENGTH}
      />
      <TextField
        label={t('feedback.contact')}
        placeholder={t('feedback.contactPlaceholder')}
        value={draft.contact}
        onChangeText={(contact) => draftStore.setState({ contact })}
        characterLimit={isContactTooLong ? MAX_CONTACT_LENGTH : undefined}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Notice color="accent" icon="shield-checkmark" message={t('feedback.retention')} />
      <FeedbackList />
    </Screen>
  );
}
