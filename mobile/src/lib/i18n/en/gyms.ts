export const gyms = {
  event: {
    machine: 'Machine',
    event: 'Event',
    other: { distance: 'Other distance', time: 'Other time' },
    amount: { distance: 'Distance in metres', time: 'Time in minutes' },
    range: 'From {{min}} to {{max}}.',
    unreadable: {
      distance: 'Enter the distance in whole metres, such as 1500.',
      time: 'Enter the time in minutes, such as 20 or 1.5.',
    },
  },
} as const;
