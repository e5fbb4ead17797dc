import { addListener, createAction } from '@reduxjs/toolkit';

import { ALL_TAGS, baseApi, LEDGER_TAGS } from '../api/baseApi';
import { selectIsOnline, selectIsSending } from '../redux/connection';
import { selectToken } from '../redux/session';
import { selectFacility } from '../redux/userData';
import { connectLiveUpdates } from './liveUpdates';
import { requestSending } from './outbox';
import { createQueue } from './queue';
import { maintainSnapshot, refreshFailedSnapshots, SNAPSHOT_NAMES_BY_ROLE } from './snapshots';

const REFRESH_DELAY_MS = 300;

const QUEUE_TAGS = [...LEDGER_TAGS, 'Pond'];

const TAGS_BY_TOPIC = {
  facility: ['Me', 'Facility', 'Home'],
  members: ['Me', 'Member', 'Invite'],
  ponds: ['Pond', 'Stock'],
};

/** The app returned to the foreground, or the phone regained its network. */
export const syncResumed = createAction('sync/resumed');

const listChangedTags = ({ type, topic }) => {
  if (type === 'heartbeat') return [];
  return type === 'change' ? (TAGS_BY_TOPIC[topic] ?? LEDGER_TAGS) : ALL_TAGS;
};

/** Merges a burst of changes into one invalidation. Postponed tags wait for the next `markStale`. */
const createRefresher = (dispatch, isPostponed) => {
  const staleTags = new Set();
  let timer;
  const invalidateStaleTags = () => {
    timer = undefined;
    if (isPostponed()) return;
    dispatch(baseApi.util.invalidateTags([...staleTags]));
    staleTags.clear();
  };
  return {
    markStale: (tags) => {
      tags.forEach((tag) => staleTags.add(tag));
      if (staleTags.size > 0) timer ??= setTimeout(invalidateStaleTags, REFRESH_DELAY_MS);
    },
    stop: () => clearTimeout(timer),
  };
};

/** Runs a member's queue, snapshots and live updates. Returns a function that stops them. */
export const startFacilitySync = (store, device, transport) => {
  const { dispatch, getState } = store;
  const token = selectToken(getState());
  const { id: facilityId, role } = selectFacility(getState());

  const refresher = createRefresher(dispatch, () => selectIsSending(getState()));
  const queue = createQueue({
    store,
    token,
    facilityId,
    photoFiles: device.photoFiles,
    onPassFinished: (hasServerChanged) => refresher.markStale(hasServerChanged ? QUEUE_TAGS : []),
  });
  const liveUpdates = connectLiveUpdates({
    apiUrl: device.settings.apiUrl,
    token,
    openSocket: transport.openSocket,
    onMessage: (message) => {
      if (message.type === 'ready') queue.start();
      if (message.type === 'heartbeat') dispatch(refreshFailedSnapshots());
      refresher.markStale(listChangedTags(message));
    },
    onRefused: () => refresher.markStale(['Me']),
  });

  const resumeSync = () => {
    queue.start();
    liveUpdates.connect();
  };
  // The queue's own requests do not count, or a link that fails halfway would never back off.
  const hasServerAnsweredAgain = (action, state, previousState) =>
    selectIsOnline(state) && !selectIsOnline(previousState) && !queue.isRunning();

  const stopFunctions = [
    dispatch(addListener({ actionCreator: requestSending, effect: queue.start })),
    dispatch(addListener({ actionCreator: syncResumed, effect: resumeSync })),
    dispatch(addListener({ predicate: hasServerAnsweredAgain, effect: queue.start })),
    ...SNAPSHOT_NAMES_BY_ROLE[role].map((name) => maintainSnapshot(store, name)),
    liveUpdates.disconnect,
    queue.stop,
    refresher.stop,
  ];
  queue.start();
  return () => stopFunctions.forEach((stop) => stop());
};
