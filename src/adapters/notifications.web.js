// setTimeout overflows at 2^31 ms and pauses during system sleep, so long delays are split.
const MAX_DELAY_MS = 60_000;

const timersById = new Map();
const pressListeners = new Set();

function showNotification({ id, title, body, data }) {
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    pressListeners.forEach((listener) => listener(data));
  };
}

function showWhenDue(request) {
  const delayMs = Date.parse(request.at) - Date.now();
  if (delayMs <= 0) {
    timersById.delete(request.id);
    showNotification(request);
    return;
  }
  const timer = setTimeout(() => showWhenDue(request), Math.min(delayMs, MAX_DELAY_MS));
  timersById.set(request.id, timer);
}

/** Desktop notifications. A browser shows them only while the app is open. */
export const notifications = {
  async hasPermission() {
    return window.Notification?.permission === 'granted';
  },

  async requestPermission() {
    return (await window.Notification?.requestPermission()) === 'granted';
  },

  async listScheduledIds() {
    return [...timersById.keys()];
  },

  async scheduleNotification(request) {
    clearTimeout(timersById.get(request.id));
    showWhenDue(request);
  },

  async cancelNotification(id) {
    clearTimeout(timersById.get(id));
    timersById.delete(id);
  },

  subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
