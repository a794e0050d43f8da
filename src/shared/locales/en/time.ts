export const time = {
  now: 'Now',
  justNow: 'just now',
  minutesAgo: '%{count} min ago',
  hoursAgo: '%{count} h ago',
  daysAgo: {
    one: '%{count} day ago',
    other: '%{count} days ago',
  },
  tomorrowAt: '%{time} tomorrow',
  yesterdayAt: '%{time} yesterday',
  dayAt: '%{day} %{time}',
};
