import {readImage, removeImage, removeImages, saveImage} from '../device/ImageStore';
import {checkedScanReply} from '../services/AiReplyRules';
import {appState} from './AppStore';
import {imageFolderOf, newSession, replaceSession, saveSession, unlistSession} from './History';
import {aiClient, INTERRUPTED, whilePending} from './RelayCalls';
import {usePart} from './usePart';
import {PART} from './vault/PartLayout';

const withResult = (scan, patch) => ({...scan, result: {...scan.result, ...patch}});

const setDraft = (profileId, draft) => appState().change(PART.scanDraft(profileId), () => draft);

export const framePathOf = (scan) => `${imageFolderOf(scan)}/frame.jpg`;

/** A draft is the scan's session, before it has joined the history. */
export const useScanDraft = (profileId) => usePart(PART.scanDraft(profileId));

/** The scan as it is now, since a reply can change it. */
export const useScan = (scan) => usePart(PART.results(scan)).value?.find(({id}) => id === scan.id);

export async function keepDraft(profileId, eye, {frame, thumbnail}) {
  const session = newSession({profileId, type: 'scan'});
  const thumbnailPath = `${imageFolderOf(session)}/thumbnail.jpg`;
  await Promise.all([saveImage(framePathOf(session), frame), saveImage(thumbnailPath, thumbnail)]);
  const result = {eye, thumbnailPath, observations: [], urgency: null, status: 'failed', errorCode: INTERRUPTED};
  await setDraft(profileId, {...session, result});
}

export async function discardDraft(draft) {
  await removeImages(imageFolderOf(draft));
  setDraft(draft.profileId, undefined);
}

async function ask(scan) {
  const frame = await readImage(framePathOf(scan)).catch(() => null);
  if (frame === null) {
    return {status: 'failed', errorCode: 'frame_lost'};
  }
  try {
    return {status: 'done', errorCode: null, ...checkedScanReply(await aiClient.scan(frame, scan.result.eye))};
  } catch (error) {
    return {status: 'failed', errorCode: error.code};
  }
}

async function record(scan, outcome) {
  await replaceSession(withResult(scan, outcome));
  // Until the answer is safely stored, the frame is what a retry would need.
  if (outcome.status === 'done' && !appState().saveTrouble) {
    await removeImage(framePathOf(scan));
  }
}

/** Resolves to 'offline' if the scan went back to being a draft. */
export const sendDraft = (draft) =>
  whilePending(draft.id, async () => {
    saveSession(draft);
    setDraft(draft.profileId, undefined);
    const outcome = await ask(draft);
    if (outcome.errorCode !== 'offline') {
      return record(draft, outcome);
    }
    await Promise.all([setDraft(draft.profileId, draft), unlistSession(draft)]);
    return 'offline';
  });

export const retryScan = (scan) => whilePending(scan.id, async () => record(scan, await ask(scan)));
