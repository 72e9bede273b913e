import {create} from 'zustand';
import {createAiClient} from '../services/AiClient';
import {installId} from './Preferences';
import {currentEntitlement} from './Subscription';

/**
 * A scan or message is stored with this code before it is sent, and is "pending" only in memory.
 * So whatever a killed app leaves behind is already a failure that offers a retry.
 */
export const INTERRUPTED = 'interrupted';

export const aiClient = createAiClient(() => {
  const {isPro, plan, expiresAt} = currentEntitlement();
  return {installId: installId(), entitlement: {isPro, plan, expiresAt}};
});

const usePendingStore = create(() => ({ids: []}));

export const usePendingIds = () => usePendingStore((state) => state.ids);

/** Runs `work` with `id` marked as pending. A second call for an id that is pending does nothing. */
export async function whilePending(id, work) {
  if (usePendingStore.getState().ids.includes(id)) {
    return undefined;
  }
  usePendingStore.setState(({ids}) => ({ids: [...ids, id]}));
  try {
    return await work();
  } finally {
    usePendingStore.setState(({ids}) => ({ids: ids.filter((other) => other !== id)}));
  }
}
