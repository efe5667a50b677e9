import { finish, launch, photosOf, picked, setOnline, startDraft } from './fakes/phone';
import { addPhotos } from '@/core/drafting/draftPhotos';
import { keepThereAndThen } from '@/core/drafting/editDraft';
import { submitDraft } from '@/core/drafting/submitDraft';
import { retryMessage, writeMessage } from '@/core/outbox/messageActions';
import { deleteReport, editRefusedReport, tryNow } from '@/core/outbox/reportActions';
import { hasWorkLeft, isPartlyUnsent } from '@/domain/outbox/ownReport';
import { HOUR_MS, SECOND_MS } from '@/domain/time';
import { currentDraft, useDraft } from '@/stores/draft';
import { allReports } from '@/stores/myReports';
import { backend, incidents } from './fakes/backend';
import { pass } from './fakes/clock';
import { device } from './fakes/device';

/** Whether the look for a report, just before this request, got no readable answer. */
function wasSentBlind(request) {
  const earlier = backend.requests.slice(0, backend.requests.indexOf(request));
  const look = earlier.findLast(({ kind, life }) => kind === 'lookUp' && life === request.life);
  return look !== undefined && !look.wasAnswered;
}

/** A person who makes reports and remembers what the app has called saved. They submit any draft that they find. */
export function createReporter() {
  /** What is owed to the patrol, by the report's description. */
  const owed = new Map();
  const withdrawn = new Set();
  const editedBlind = new Set();
  let started = 0;
  let written = 0;

  function expectDelivery({ description }, photos = [], messages = []) {
    const before = owed.get(description) ?? { photos: [], messages: [] };
    owed.set(description, {
      photos: [...before.photos, ...photos],
      messages: [...before.messages, ...messages],
    });
  }

  async function submit() {
    const draft = currentDraft();
    if (!draft || !device.isAlive) return;
    keepThereAndThen();
    const photos = draft.photos.flatMap((name) => device.files.full.get(name) ?? []);
    if (await finish(submitDraft())) expectDelivery(draft, photos);
  }

  async function report(photoCount) {
    if (currentDraft()) return submit();
    const description = `report ${++started}`;
    if (await startDraft(description)) expectDelivery({ description });
    for (const photo of photosOf(description, photoCount)) {
      if (device.isAlive) await finish(addPhotos([picked(photo)]));
      if (device.isAlive && !useDraft.getState().isUnsaved) {
        expectDelivery({ description }, photosOf(description, currentDraft().photos.length));
      }
    }
    await submit();
  }

  async function write({ key, content }) {
    const text = `message ${++written}`;
    if (await finish(writeMessage(key, { text }).then((fault) => !fault)))
      expectDelivery(content, [], [text]);
  }

  async function edit({ key, content, refusal }) {
    if (!refusal || currentDraft()) return;
    const from = backend.requests.length;
    await finish(editRefusedReport(key));
    if (backend.requests.slice(from).some(({ kind, wasAnswered }) => kind === 'lookUp' && !wasAnswered))
      editedBlind.add(content.description);
    await submit();
  }

  async function withdraw({ key, content }) {
    if ((await finish(deleteReport(key))) !== false) withdrawn.add(content.description);
  }

  function retryAll({ key, messages }) {
    void tryNow(key);
    for (const message of messages) if (message.state === 'refused') void retryMessage(key, message.key);
  }

  /** Ends all trouble, lets the queue empty, and lists each way in which the promise was broken. */
  async function audit(kind) {
    Object.assign(device, { stepsToKill: Infinity, storageFails: () => false });
    Object.assign(backend, { treats: () => 'answer', kbitPerSecond: 10_000 });
    setOnline(true);
    await launch(kind);
    await submit();
    allReports().forEach(retryAll);
    await pass(HOUR_MS, () => !allReports().some(hasWorkLeft));
    await pass(SECOND_MS);
    await launch(kind);

    const ours = incidents().filter(({ installId }) => installId);
    const arrived = (description) => ours.filter((incident) => incident.description === description);
    // Another phone's report drew the same offset, and so cannot be told from this one.
    const twins = allReports()
      .filter(({ content, receipt }) =>
        incidents().some(
          ({ id, installId, lat, lng }) =>
            id === receipt?.id && !installId && lat === content.lat && lng === content.lng,
        ),
      )
      .map(({ content }) => content.description);
    const due = [...owed].filter(
      ([description]) => !withdrawn.has(description) && !twins.includes(description),
    );
    const repeats = ours.filter((incident) => arrived(incident.description)[0] !== incident);
    const isBlind = ({ description }) =>
      editedBlind.has(description) ||
      (!backend.honoursKey && arrived(description).some(({ request }) => wasSentBlind(request)));
    const shown = allReports().flatMap(({ photos }) => photos.map(({ name }) => name));
    const messagesOf = (description) =>
      arrived(description).flatMap(({ messages }) => messages.map(({ text }) => text));
    const faults = {
      lost: due
        .map(([description]) => description)
        .filter((description) => arrived(description).length === 0),
      duplicated: repeats.filter((incident) => !isBlind(incident)).map(({ description }) => description),
      photoMissing: due.flatMap(([description, { photos }]) =>
        photos.filter((photo) => !arrived(description).some((incident) => incident.photos.includes(photo))),
      ),
      photoDuplicated: ours.flatMap(({ photos }) =>
        photos.filter((photo, index) => photos.indexOf(photo) < index),
      ),
      photoOrphaned: [
        ...device.files.full.keys(),
        ...[...device.files.small.keys()].filter((name) => !shown.includes(name)),
      ],
      messagesWrong: due
        .filter(
          ([description, { messages }]) =>
            `${messagesOf(description)
              .filter((text) => messages.includes(text))
              .sort()}` !== `${[...messages].sort()}`,
        )
        .map(([description]) => description),
      stuck: allReports()
        .filter(isPartlyUnsent)
        .map(({ content }) => content.description),
    };
    // One that was refused goes when the user says so, which may be after later ones.
    const wasRefused = new Set(
      backend.requests.filter(({ wasRefused }) => wasRefused).map(({ message }) => message?.text),
    );
    faults.messagesOutOfOrder = due.flatMap(([description, { messages }]) => {
      const inTurn = (texts) => `${texts.filter((text) => messages.includes(text) && !wasRefused.has(text))}`;
      return inTurn(messagesOf(description)) === inTurn(messages) ? [] : description;
    });
    return {
      faults: Object.entries(faults).flatMap(([fault, names]) => names.map((name) => `${fault}: ${name}`)),
      reports: ours.length,
      photos: ours.flatMap(({ photos }) => photos).length,
      messages: ours.flatMap(({ messages }) => messages).length,
      twins: twins.length,
      blindDuplicates: repeats.filter(isBlind).length,
    };
  }

  return { report, submit, write, edit, withdraw, retryAll, audit };
}
