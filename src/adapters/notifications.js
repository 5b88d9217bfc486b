import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function createChannel(name) {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Local notifications. `channelName` is the category that Android's settings show. */
export const notifications = {
  async hasPermission() {
    return (await Notifications.getPermissionsAsync()).granted;
  },

  async requestPermission({ channelName }) {
    // Android 13 shows the permission prompt only once a channel exists.
    await createChannel(channelName);
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  async scheduleNotification({ id, at, title, body, data, channelName }) {
    await createChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(at),
        channelId: CHANNEL_ID,
      },
    });
  },

  cancelNotification(id) {
    return Notifications.cancelScheduledNotificationAsync(id);
  },

  /** Calls `listener(data)` for each pressed notification, also the one that launched the app. */
  subscribeToPresses(listener) {
    function handleResponse(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
