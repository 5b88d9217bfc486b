export const clock = { getCurrentTime: () => new Date() };
