import {create} from 'zustand';
import {ownerOf, ownersOf, PART, profileFolder} from './PartLayout';
import {partOfSlot, readParts, removeParts, rewritePart} from './PartStorage';
import {CLOSED_VAULT, foldersOf, shownParts, withKey, withReadings} from './VaultRules';

const SLOW_SAVE_MS = 2000;
const ALWAYS_LOADED = [PART.settings, PART.calibration, PART.entitlement, PART.billing];

/**
 * The zustand store of everything kept on the device. It stands in for zustand's `persist`, which writes the
 * whole state at once and so overwrites history after a failed read. Here a change is a function of one part:
 * it shows at once, and is applied again to a fresh read of that part when its turn to be written comes.
 * A write can fail after it has landed, so applying a change twice must be harmless.
 */
export function createVault(storage, otherTabs) {
  return create((set, get) => {
    let lastTurn = Promise.resolve();
    const requested = new Set();

    function inTurn(work) {
      const turn = lastTurn.then(() => otherTabs.lockOut(work));
      lastTurn = turn.catch(() => {});
      return turn;
    }

    const publish = (patch) => set((state) => ({...patch, parts: shownParts({...state, ...patch})}));

    const remainingTrouble = () => (get().unsaved.length > 0 ? get().saveTrouble : null);

    async function readAgain() {
      const keys = (await storage.getAllKeys()).map(partOfSlot);
      const wanted = [...ALWAYS_LOADED, ...ownersOf(keys).map(PART.details), ...Object.keys(get().stored)];
      const readings = await readParts(storage, [...new Set(wanted)]);
      const folders = foldersOf([...keys, ...get().unsaved.map((job) => job.key)]);
      publish({status: 'ready', folders, ...withReadings(CLOSED_VAULT, readings)});
    }

    // What a screen's components ask for together is read, and rendered, once.
    async function readRequested() {
      const missing = [...requested].filter((key) => !(key in get().stored));
      requested.clear();
      if (missing.length > 0) {
        const readings = await readParts(storage, missing);
        publish(withReadings(get(), readings));
      }
    }

    async function isOrphan({key, createsOwner}) {
      const owner = ownerOf(key);
      if (!owner || createsOwner || (await storage.getItem(PART.details(owner))) !== null) {
        return false;
      }
      return !(await storage.getAllKeys()).some((other) => ownerOf(other) === owner);
    }

    async function write(job) {
      const others = () => get().unsaved.filter((other) => other !== job);
      if (await isOrphan(job)) {
        // Another tab deleted the profile.
        publish({unsaved: others()});
        await readAgain();
        return;
      }
      const reading = await rewritePart(storage, job.key, job.change);
      publish({unsaved: others(), ...withReadings(get(), [reading])});
      otherTabs.announceChange();
    }

    async function writeUnsaved() {
      const failed = [];
      const mustFollow = (job, earlier) =>
        job.key === earlier.key || (earlier.createsOwner && ownerOf(job.key) === ownerOf(earlier.key));
      for (const job of get().unsaved) {
        if (!failed.some((earlier) => mustFollow(job, earlier))) {
          await write(job).catch(() => failed.push(job));
        }
      }
      return failed.length > 0 ? 'failed' : remainingTrouble();
    }

    const save = () =>
      new Promise((resolve) => {
        const report = (saveTrouble) => resolve(set({saveTrouble}));
        const slow = setTimeout(report, SLOW_SAVE_MS, 'slow');
        inTurn(writeUnsaved)
          .then(report, () => report('failed'))
          .finally(() => clearTimeout(slow));
      });

    return {
      ...CLOSED_VAULT,
      save,

      /** Loads, or loads again. Only a first load can leave the vault `failed`. */
      open: () => inTurn(readAgain).catch(() => set(({status}) => ({status: status === 'ready' ? status : 'failed'}))),

      load(keys) {
        keys.forEach((key) => requested.add(key));
        return inTurn(readRequested);
      },

      /** Resolves once it is stored, or `saveTrouble` says why not. A change to a profile that is gone is dropped. */
      async change(key, change, {createsOwner = false} = {}) {
        const {status, folders, unsaved} = get();
        const owner = ownerOf(key);
        if (status === 'ready' && (!owner || createsOwner || ownersOf(Object.keys(folders)).includes(owner))) {
          publish({folders: withKey(folders, key), unsaved: [...unsaved, {key, change, createsOwner}]});
          await save();
        }
      },

      /** Removes a profile's parts, or with no id every part, unreadable ones too. It rejects if storage fails. */
      remove: (profileId) =>
        inTurn(async () => {
          const isDoomed = (key) => !profileId || key.startsWith(profileFolder(profileId));
          await removeParts(storage, (await storage.getAllKeys()).filter(isDoomed));
          set({unsaved: get().unsaved.filter((job) => !isDoomed(job.key))});
          set({saveTrouble: remainingTrouble()});
          await readAgain();
          otherTabs.announceChange();
        }),
    };
  });
}
