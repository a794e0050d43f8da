import type { Translations } from '../types';

export const time: Translations['time'] = {
  now: 'Agora',
  justNow: 'agora mesmo',
  minutesAgo: 'há %{count} min',
  hoursAgo: 'há %{count} h',
  daysAgo: {
    one: 'há %{count} dia',
    other: 'há %{count} dias',
  },
  tomorrowAt: '%{time} de amanhã',
  yesterdayAt: '%{time} de ontem',
  dayAt: '%{time} de %{day}',
};
