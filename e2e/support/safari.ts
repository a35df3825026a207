/** Runs in a page, and makes Chromium refuse what Safari on an iPhone does. `window.safari` holds what a driver would notice. */
export function imposeSafariRules() {
  const safari = (window.safari = { spoken: [], wakeLocks: new Set(), contexts: [] });
  let isInTap = false;
  addEventListener(
    'click',
    ({ isTrusted }) => {
      isInTap = isTrusted;
      setTimeout(() => (isInTap = false));
    },
    true,
  );
  const define = (object, name, value) => Object.defineProperty(object, name, { value });

  // Until it was once asked within a tap, it drops each utterance and fires no event.
  let maySpeak = false;
  const queue = new Set();
  define(window, 'speechSynthesis', {
    pending: false,
    get speaking() {
      return queue.size > 0;
    },
    speak(utterance) {
      if (!(maySpeak ||= isInTap)) return;
      queue.add(utterance);
      if (utterance.volume !== 0) safari.spoken.push(utterance.text);
      setTimeout(() => (queue.delete(utterance), utterance.dispatchEvent(new Event('end'))), 50);
    },
  });

  let mayLock = false;
  define(navigator, 'wakeLock', {
    async request() {
      if (!(mayLock ||= isInTap)) throw new DOMException('Permission was denied', 'NotAllowedError');
      const lock = { release: async () => void safari.wakeLocks.delete(lock) };
      safari.wakeLocks.add(lock);
      return lock;
    },
  });

  define(navigator, 'audioSession', { type: 'auto' });
  define(navigator.storage, 'persist', async () => (safari.isStoragePersistent = true));

  let isCapturing = false;
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    if (navigator.audioSession.type === 'playback')
      throw new DOMException(
        'AudioSession category is not compatible with audio capture.',
        'InvalidStateError',
      );
    const stream = await getUserMedia(constraints);
    isCapturing = true;
    return stream;
  };

  // Each context needs a tap of its own, unless the microphone is open.
  window.AudioContext = class extends AudioContext {
    mayPlay = isInTap || isCapturing;
    constructor(options) {
      super(options);
      safari.contexts.push(this);
    }
    get state() {
      return this.mayPlay ? super.state : 'suspended';
    }
    resume() {
      return (this.mayPlay ||= isInTap || isCapturing) ? super.resume() : new Promise(() => {});
    }
  };
}

/** What works now, with the phone's silent switch on. */
export const safariState = (page) =>
  page.evaluate(() => ({
    spoken: window.safari.spoken.join('\n'),
    isScreenHeld: window.safari.wakeLocks.size > 0,
    canHearVoices:
      navigator.audioSession.type !== 'auto' &&
      window.safari.contexts.some(({ state }) => state === 'running'),
    isStoragePersistent: window.safari.isStoragePersistent === true,
  }));
