import {cancelBreakAlerts} from '../device/BreakAlerts';
import {removeImages} from '../device/ImageStore';
import {clearPhotoLeftovers} from '../device/Photos';
import {removeReports} from '../device/ReportSharing';
import {appState} from './AppStore';

export const removeTemporaryFiles = () => Promise.all([removeReports(), clearPhotoLeftovers()]);

// Files go before records: if the app dies in between, the profile is still there to be deleted again.

export async function eraseEverything() {
  await Promise.all([cancelBreakAlerts(), removeImages(''), removeTemporaryFiles()]);
  await appState().remove();
}

export async function deleteProfile(profileId) {
  await Promise.all([removeImages(profileId), removeTemporaryFiles()]);
  await appState().remove(profileId);
}
