import { createApiError } from '../api/errors';
import { throwStorageError } from './localDatabase';

// A photo copy has at most 250 kB, which takes 10 seconds on a 200 kbit/s link without loss.
const PHOTO_TIMEOUT_MS = 60_000;

const readPhotoForm = async (photoFiles, recordId, { fileName, sha256, takenAt }) => {
  const form = new FormData();
  form.append('subjectId', recordId);
  form.append('sha256', sha256);
  form.append('takenAt', takenAt);
  form.append('file', await photoFiles.getUploadPart(fileName).catch(throwStorageError));
  return form;
};

const uploadPhoto = async (draft, photoIndex, { request, photoFiles }) => {
  const photo = draft.photos[photoIndex];
  if (!(await photoFiles.hasFile(photo.fileName).catch(throwStorageError))) {
    throw createApiError('photo_copy_missing', {
      message: `Photo file ${photo.fileName} of record ${draft.id} does not exist`,
      params: { fileName: photo.fileName, photoNumber: photoIndex + 1 },
    });
  }
  const data = await readPhotoForm(photoFiles, draft.id, photo);
  const { id } = await request({ method: 'POST', url: '/photos', data, timeout: PHOTO_TIMEOUT_MS });
  return { ...photo, id };
};

/** Every step can be repeated: the server answers a repeated step with its first result. */
const uploadDraft = async (draft, context) => {
  const { request, saveBody } = context;
  const url = `/records/${draft.id}`;
  const photos = [...draft.photos];
  const putDraft = () => {
    const photoIds = photos.map((photo) => photo.id).filter(Boolean);
    return request({ method: 'PUT', url, data: { kind: draft.kind, ...draft.fields, photoIds } });
  };

  // The draft goes first, so that a refusal costs no upload.
  let record = await putDraft();
  if (photos.some((photo) => !photo.id)) {
    for (const [index, photo] of photos.entries()) {
      if (!photo.id) {
        photos[index] = await uploadPhoto(draft, index, context);
        await saveBody({ ...draft, photos: [...photos] });
      }
    }
    record = await putDraft();
  }
  await saveBody({ ...draft, photos, version: record.version });
  return record.version;
};

/**
 * Once `version` is stored, a retry only replays the commit. The record may be sealed by then, and
 * after a correction or a suspension the server would refuse its draft.
 */
const sendCommit = async ({ id: idempotencyKey, body: draft }, context) => {
  const data = { version: draft.version ?? (await uploadDraft(draft, context)) };
  const url = `/records/${draft.id}/commit`;
  return context.request({ method: 'POST', url, data, idempotencyKey });
};

const sendPond = ({ body: { id, ...data } }, { request }) =>
  request({ method: 'PUT', url: `/ponds/${id}`, data });

const sendArchive = ({ body }, { request }) =>
  request({ method: 'POST', url: `/records/${body.id}/archive` }).catch((error) => {
    // In both cases the server has no draft left to archive.
    if (['record_not_found', 'record_sealed'].includes(error.code)) return null;
    throw error;
  });

const createPostSender =
  (getUrl, fieldNames) =>
  ({ id: idempotencyKey, body }, { request }) => {
    const data = Object.fromEntries(fieldNames.map((name) => [name, body[name]]));
    return request({ method: 'POST', url: getUrl(body.id), data, idempotencyKey });
  };

const HANDOVER_FIELDS = ['id', 'subjectType', 'subjectId', 'toFacilityId', 'sentQty'];

/** By operation kind: sends the operation and resolves with the server's reply. */
export const SENDERS = {
  pond: sendPond,
  commit: sendCommit,
  archive: sendArchive,
  arrive: createPostSender((id) => `/records/${id}/arrive`, ['arriveAt', 'tempC']),
  send: createPostSender(() => '/handovers', HANDOVER_FIELDS),
  accept: createPostSender((id) => `/handovers/${id}/accept`, ['receivedQty', 'note']),
  reject: createPostSender((id) => `/handovers/${id}/reject`, ['reason']),
  cancel: createPostSender((id) => `/handovers/${id}/cancel`, []),
};
