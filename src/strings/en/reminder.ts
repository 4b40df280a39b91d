export const reminder = {
  /** As listed in Android's notification settings. */
  channel: 'Daily reminder',
  title: 'Time for a short round',
  body: 'A few minutes today keeps your Japanese fresh.',
};
