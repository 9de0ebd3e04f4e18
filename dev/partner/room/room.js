const POLL_INTERVAL_MS = 1000;

const TEXTS = {
  en: {
    title: 'Video call',
    selfView: 'Your camera',
    mute: 'Mute',
    unmute: 'Unmute',
    stopVideo: 'Stop video',
    startVideo: 'Start video',
    hangUp: 'Hang up',
    cameraUnavailable: 'Camera unavailable',
    reconnecting: 'Connection lost. Reconnecting…',
    ended: 'The call has ended',
    summaryFollows: 'Your summary will be ready in a moment.',
  },
  de: {
    title: 'Videosprechstunde',
    selfView: 'Ihre Kamera',
    mute: 'Mikrofon aus',
    unmute: 'Mikrofon an',
    stopVideo: 'Kamera aus',
    startVideo: 'Kamera an',
    hangUp: 'Auflegen',
    cameraUnavailable: 'Kamera nicht verfügbar',
    reconnecting: 'Verbindung unterbrochen. Neuer Versuch …',
    ended: 'Das Gespräch ist beendet',
    summaryFollows: 'Ihre Zusammenfassung ist gleich bereit.',
  },
};

const language = navigator.language.startsWith('de') ? 'de' : 'en';
const texts = TEXTS[language];
const callUrl = `${location.pathname}/call`;

const getElement = (id) => document.getElementById(id);

function translatePage() {
  document.documentElement.lang = language;
  getElement('self-view').setAttribute('aria-label', texts.selfView);
  for (const element of document.querySelectorAll('[data-text]')) {
    element.textContent = texts[element.dataset.text];
  }
}

function bindTrackButton(button, track, disableLabel, enableLabel) {
  button.disabled = false;
  button.addEventListener('click', () => {
    track.enabled = !track.enabled;
    button.classList.toggle('off', !track.enabled);
    button.querySelector('span').textContent = track.enabled ? disableLabel : enableLabel;
  });
}

/** Returns the camera and microphone tracks, or none without permission or a secure origin. */
async function startSelfView() {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: true,
      video: { facingMode: 'user' },
    });
    const [audioTrack] = stream.getAudioTracks();
    const [videoTrack] = stream.getVideoTracks();
    getElement('self-view').srcObject = stream;
    bindTrackButton(getElement('microphone'), audioTrack, texts.mute, texts.unmute);
    bindTrackButton(getElement('camera'), videoTrack, texts.stopVideo, texts.startVideo);
    return stream.getTracks();
  } catch {
    getElement('camera-notice').textContent = texts.cameraUnavailable;
    return [];
  }
}

function formatDuration(startedAt) {
  const seconds = Math.max(0, Math.floor((Date.now() - Date.parse(startedAt)) / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Returns the call's state, or null while the server is unreachable. */
async function requestCall(method) {
  try {
    const response = await fetch(callUrl, { method });
    getElement('connection-notice').textContent = '';
    return await response.json();
  } catch {
    getElement('connection-notice').textContent = texts.reconnecting;
    return null;
  }
}

async function updateCall(method) {
  const call = await requestCall(method);
  if (!call) return;
  if (call.status === 'inCall') {
    getElement('doctor-name').textContent = call.doctor.name;
    getElement('specialty').textContent = call.doctor.specialty;
    getElement('duration').textContent = formatDuration(call.startedAt);
    return;
  }
  clearInterval(pollTimer);
  getElement('call').hidden = true;
  getElement('ended').hidden = false;
  for (const track of await tracksPromise) track.stop();
}

translatePage();
const tracksPromise = startSelfView();
const pollTimer = setInterval(() => updateCall('GET'), POLL_INTERVAL_MS);
getElement('hang-up').addEventListener('click', () => updateCall('DELETE'));
updateCall('GET');
