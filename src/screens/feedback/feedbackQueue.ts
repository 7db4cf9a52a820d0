import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { z } from 'zod';

import type { TranslationApi } from '@/api/translationApi';
import { useServices } from '@/services/ServicesProvider';
import { getErasureSignal } from '@/storage/erasure';
import { createRecordRepository } from '@/storage/recordRepository';

const feedbackItemSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  text: z.string(),
  contact: z.string().nullable(),
  status: z.enum(['queued', 'sent']),
});

type FeedbackItem = z.infer<typeof feedbackItemSchema>;

export const feedbackRepository = createRecordRepository(
  'feedback',
  { schema: feedbackItemSchema },
  (item) => item.id,
);

/** The server stores an id once, so sending an item again is harmless. */
async function sendItem(api: TranslationApi, item: FeedbackItem): Promise<FeedbackItem['status']> {
  const { id, text, contact } = item;
  const erasureSignal = getErasureSignal();
  const response = await api.sendFeedback({ id, text, contact }, erasureSignal);
  if (!response.isOk || erasureSignal.aborted) return 'queued';
  await feedbackRepository.saveRecord({ ...item, status: 'sent' });
  return 'sent';
}

/** Queues an item and tries to send it. Resolves to its status afterwards. */
export function submitFeedback(
  api: TranslationApi,
  draft: { text: string; contact: string },
): Promise<FeedbackItem['status']> {
  const item: FeedbackItem = {
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    text: draft.text.trim(),
    contact: draft.contact.trim() || null,
    status: 'queued',
  };
  void feedbackRepository.saveRecord(item);
  return sendItem(api, item);
}

async function sendQueuedItems(api: TranslationApi): Promise<void> {
  await feedbackRepository.loadRecords();
  const items = [...feedbackRepository.store.getState().records.values()];
  await Promise.all(
    items.filter((item) => item.status === 'queued').map((item) => sendItem(api, item)),
  );
}

/** Sends the queued items at launch and whenever the connection returns. */
export function useFeedbackRetry(): void {
  const { api, network } = useServices();
  useEffect(() => {
    void sendQueuedItems(api);
    return network.subscribeToReconnection(() => void sendQueuedItems(api));
  }, [api, network]);
}
